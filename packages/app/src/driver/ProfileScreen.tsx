import { momentAt } from '@haulyard/core/calendar/dates';
import { count } from '@haulyard/core/company/format';
import { secondsOnShift } from '@haulyard/core/driver/shifts';
import { isUnsent } from '@haulyard/core/outbox/command';
import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { PasswordSection, ProfileSection, SignOutButton } from '../accounts/OwnAccount';
import { useFormat, useMe, useNow, useToday } from '../api';
import { ABILITIES, type Ability } from '../device/abilities';
import { install, type Installation } from '../device/install';
import { askFor, isRefused, usePermission } from '../device/permissions';
import { SettingsButton } from '../device/SettingsButton';
import { ownOutbox, useCommands } from '../outbox';
import {
  Badge,
  Button,
  Card,
  Columns,
  List,
  ListRow,
  Page,
  QueryView,
  Section,
  Stack,
  Stat,
  toastError,
} from '../ui';
import { endShift } from './commands';
import { type OwnDay, useDay } from './useDay';

const LAST_SEND_MS = 3000;

const PERMISSIONS = {
  location: { icon: LocateFixed, title: 'Location', subtitle: 'Shared only during a shift' },
  camera: { icon: Camera, title: 'Camera', subtitle: 'For photos and labels' },
  notifications: { icon: Bell, title: 'Notifications', subtitle: 'Route changes, messages' },
};

const INSTALLATIONS: Record<Exclude<Installation, 'installed'>, { title: string; subtitle: string }> = {
  opensOffline: {
    title: 'Opens with no signal',
    subtitle: "For an icon, choose Add to Home Screen in your browser's menu.",
  },
  needsConnection: {
    title: 'Needs a signal to open',
    subtitle: "Ask the office for Haulyard's https address.",
  },
};

export function ProfileScreen(): ReactNode {
  const { user } = useMe();
  const query = useDay();
  const unsent = useCommands()?.filter(isUnsent).length ?? 0;
  const installation = useQuery({ queryKey: ['installation'], queryFn: install }).data;
  const shift = query.data?.shift;
  const warning = [
    shift && 'This ends your shift.',
    unsent > 0 && `${count(unsent, 'item')} will stay on this phone, unsent, until you sign in on it again.`,
  ];

  async function clockOff(): Promise<void> {
    if (shift) await endShift(shift).catch(toastError);
    const patience = new Promise<void>((resolve) => setTimeout(resolve, LAST_SEND_MS));
    await Promise.race([ownOutbox().flush().catch(toastError), patience]);
  }

  return (
    <Page narrow title="Profile" subtitle={user.name}>
      <QueryView query={query}>{(day) => <Today day={day} />}</QueryView>
      <Section title="This phone">
        <List>
          <ListRow
            icon={CloudUpload}
            to="/outbox"
            title="Outbox"
            subtitle={unsent > 0 ? `${count(unsent, 'item')} to send` : 'The office has everything'}
          />
          {ABILITIES.map((ability) => (
            <PermissionRow key={ability} ability={ability} />
          ))}
          {installation && installation !== 'installed' && (
            <ListRow icon={Smartphone} {...INSTALLATIONS[installation]} />
          )}
        </List>
      </Section>
      <ProfileSection />
      <PasswordSection />
      <SignOutButton warning={warning.filter(Boolean).join(' ')} before={clockOff} />
    </Page>
  );
}

function Today({ day: { date, shifts, stops, truck } }: { day: OwnDay }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const seconds = secondsOnShift(shifts, momentAt(useMe().company.timezone, today), useNow());
  const hauls = date === today ? stops.filter(({ status }) => status === 'completed').length : 0;
  return (
    <Stack>
      <Card>
        <Columns min={120}>
          <Stat label="Hours today" value={format.duration(seconds)} />
          <Stat label="Hauls today" value={String(hauls)} />
        </Columns>
      </Card>
      <List>
        <ListRow
          icon={Truck}
          to="/shift"
          title={truck?.name ?? 'No truck today'}
          subtitle={truck?.plate}
          trailing={truck ? 'Change' : 'Pick one'}
        />
      </List>
    </Stack>
  );
}

function PermissionRow({ ability }: { ability: Ability }): ReactNode {
  const permission = usePermission(ability);
  const row = PERMISSIONS[ability];
  if (permission === 'unasked')
    return (
      <ListRow
        {...row}
        actions={
          <Button title="Allow" aria-label={`Allow ${ability}`} onPress={() => void askFor(ability)} />
        }
      />
    );
  if (!isRefused(permission))
    return <ListRow {...row} trailing={permission && <Badge tone="green" label="Allowed" />} />;
  return (
    <ListRow
      {...row}
      subtitle={<Badge tone="amber" label={permission === 'denied' ? 'Turned off' : 'Not available'} />}
      actions={<SettingsButton ability={ability} aria-label={`Settings for ${ability}`} />}
    />
  );
}
