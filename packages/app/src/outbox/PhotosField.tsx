import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { usePermission } from '../device/permissions';
import { SettingsButton } from '../device/SettingsButton';
import { type PhotoSource, pickPhoto } from '../files';
import { Field, type FieldProps } from '../forms';
import { Banner, Button, type ButtonProps, Columns, IconButton, Row } from '../ui';
import { KeptPhoto } from './KeptPhoto';
import { keepPhoto } from './outbox';

interface Props extends FieldProps {
  value: readonly string[] | null | undefined;
  onChange: (ids: string[]) => void;
  max?: number;
}

/** Each photo is stored on the device as it is taken. The value is the file ids that they will have on the server. */
export function PhotosField({ value, onChange, max = 20, ...field }: Props): ReactNode {
  const ids = value ?? [];
  const denied = usePermission('camera') === 'denied';
  const [busy, setBusy] = useState<PhotoSource>();
  const [failure, setFailure] = useState<string>();

  async function add(source: PhotoSource): Promise<void> {
    setFailure(undefined);
    setBusy(source);
    try {
      const photo = await pickPhoto(source);
      if (photo) onChange([...ids, await keepPhoto(photo)]);
    } catch (error) {
      setFailure((error as Error).message);
    }
    setBusy(undefined);
  }
  const adding = (source: PhotoSource): ButtonProps => ({
    size: 'gloved',
    loading: busy === source,
    onPress: () => void add(source),
  });

  return (
    <Field {...field} error={failure ?? field.error}>
      {ids.length > 0 && (
        <Row wrap style={{ marginBottom: 4 }}>
          {ids.map((id, at) => (
            <Row key={id} gap={0} align="flex-start">
              <KeptPhoto fileId={id} label={`${field.label}, ${at + 1}`} />
              <IconButton
                icon={Trash}
                label={`Remove photo ${at + 1}`}
                onPress={() => onChange(ids.filter((other) => other !== id))}
              />
            </Row>
          ))}
        </Row>
      )}
      {ids.length < max && denied && (
        <Banner tone="amber" icon={CameraOff} action={<SettingsButton ability="camera" />}>
          The camera is turned off. Attach a photo from the gallery.
        </Banner>
      )}
      {ids.length < max && (
        <Columns min={120} gap={8}>
          {!denied && <Button icon={Camera} title="Take photo" {...adding('camera')} />}
          <Button icon={ImageIcon} title="Gallery" {...adding('library')} />
        </Columns>
      )}
    </Field>
  );
}

export function PhotoField({
  value,
  onChange,
  ...field
}: FieldProps & { value: string | null | undefined; onChange: (id: string | null) => void }): ReactNode {
  return (
    <PhotosField {...field} max={1} value={value ? [value] : []} onChange={([id]) => onChange(id ?? null)} />
  );
}
