import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps, Dialog, Empty, RADIUS, Text } from '../ui';
import { CodeReader } from './CodeReader';
import { askFor, usePermission } from './permissions';
import { SettingsButton } from './SettingsButton';

export function ScanButton({
  onScan,
  ...button
}: { onScan: (text: string) => void } & ButtonProps): ReactNode {
  const [state, setState] = useState<'closed' | 'open' | 'failed'>('closed');
  const allowed = usePermission('camera') === 'allowed';
  const read = (text: string): void => {
    setState('closed');
    onScan(text.trim());
  };
  return (
    <>
      <Button
        icon={ScanLine}
        title="Scan"
        onPress={() => void askFor('camera').then(() => setState('open'))}
        {...button}
      />
      {state !== 'closed' && (
        <Dialog title="Scan" cancel="Type it instead" onClose={() => setState('closed')}>
          {allowed && state === 'open' ? (
            <>
              <View
                style={{ height: 320, overflow: 'hidden', borderRadius: RADIUS, backgroundColor: 'black' }}
              >
                <CodeReader onRead={read} onFail={() => setState('failed')} />
              </View>
              <Text align="center">Point the camera at the QR code.</Text>
            </>
          ) : (
            <Empty
              icon={CameraOff}
              title="Haulyard can't use the camera"
              message="Allow it in Settings, or type what is on the label."
              action={<SettingsButton ability="camera" title="Open Settings" />}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
