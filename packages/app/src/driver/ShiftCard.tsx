import { needsPreTrip } from '@haulyard/core/driver/shifts';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useFormat, useOnline } from '../api';
import { askFor, usePermission } from '../device/permissions';
import { SettingsButton } from '../device/SettingsButton';
import { useStore } from '../store';
import { Banner, Button, Icon, Row, Stack, Text } from '../ui';
import { position } from './share-location';
import type { OwnDay } from './useDay';

/** The state of the shift, and whatever about it needs the driver. */
export function ShiftCard({ day }: { day: OwnDay }): ReactNode {
  const format = useFormat();
  const online = useOnline();
  const here = useStore(position);
  const location = usePermission('location');
  const silenced = usePermission('notifications') === 'denied' && (
    <Banner tone="amber" icon={BellOff} action={<SettingsButton ability="notifications" />}>
      Notifications are off, so you see route changes and messages only while this app is open.
    </Banner>
  );
  const { shift } = day;
  if (!shift) {
    return (
      <Stack gap={8}>
        <Button kind="main" size="driver" title="Start shift" to="/shift" />
        {silenced}
      </Stack>
    );
  }

  const blocked = location && location !== 'allowed';
  const sharing = online ? 'Sharing your location' : 'Saving your location to send later';
  const waiting = here === null || blocked ? 'No location. Is GPS on?' : 'Finding your location…';
  return (
    <Stack gap={8}>
      <Row gap={12}>
        <Icon icon={here ? LocateFixed : LocateOff} tone={here ? 'green' : 'amber'} size={24} />
        <Stack gap={0} grow>
          <Text weight="semibold">On shift since {format.time(shift.startedAt)}</Text>
          <Text variant="caption" muted>
            {here ? sharing : waiting}
          </Text>
        </Stack>
        <Button title="End shift" to="/inspect/post-trip" />
      </Row>
      {blocked && (
        <Banner
          tone="red"
          action={
            location === 'unasked' ? (
              <Button title="Allow" onPress={() => void askFor('location')} />
            ) : (
              <SettingsButton ability="location" />
            )
          }
        >
          Haulyard may not use your location, so nobody can see the truck.
        </Banner>
      )}
      {needsPreTrip(day, shift) && (
        <Banner
          tone="blue"
          icon={ClipboardCheck}
          title="Pre-trip inspection due"
          action={<Button title="Inspect" to="/inspect/pre-trip" />}
        />
      )}
      {silenced}
    </Stack>
  );
}
