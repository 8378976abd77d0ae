import { count } from '@haulyard/core/company/format';
import { isOpen } from '@haulyard/core/driver/changes';
import type { DriverTruck } from '@haulyard/core/driver/day';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useState } from 'react';
import { useMe } from '../api';
import { askFor, isRefused, usePermission } from '../device/permissions';
import { SettingsButton } from '../device/SettingsButton';
import { OpenDefects } from '../inspections/OpenDefects';
import { go } from '../navigation';
import { dotted } from '../records/lists';
import { Button, confirm, Empty, Page, QueryView, Section, Text, toastError } from '../ui';
import { BigChoice } from './BigChoice';
import { startShift } from './commands';
import { useDay } from './useDay';

export function ShiftScreen(): ReactNode {
  const query = useDay();
  const userId = useMe().user.id;
  const refused = isRefused(usePermission('location'));
  const [pickedId, setPickedId] = useState<string>();
  const [starting, setStarting] = useState(false);
  const truck = query.data?.trucks.find(({ id }) => id === pickedId) ?? query.data?.truck;

  async function start(chosen: DriverTruck): Promise<void> {
    const takeOver = chosen.driverId !== userId;
    const own = query.data?.stops.filter(isOpen).length;
    const message = [
      chosen.driverName && `${chosen.driverName} has it today. Its stops become yours.`,
      own && `You leave ${count(own, 'stop')} on your present truck, for dispatch to move.`,
    ]
      .filter(Boolean)
      .join(' ');
    if (
      takeOver &&
      message &&
      !(await confirm({ title: `Take ${chosen.name}?`, message, action: 'Take it' }))
    )
      return;
    if ((await askFor('location')) !== 'allowed') return;
    await startShift(chosen, takeOver);
    void askFor('notifications');
    go('/route', { replace: true });
  }

  function press(): void {
    setStarting(true);
    start(truck!)
      .catch(toastError)
      .finally(() => setStarting(false));
  }

  if (refused) {
    const buttons = (
      <>
        <Button size="driver" title="Try again" onPress={() => void askFor('location')} />
        <SettingsButton ability="location" kind="main" size="driver" title="Open Settings" />
      </>
    );
    return (
      <Page narrow title="Start shift" footer={buttons}>
        <Empty
          icon={LocateOff}
          title="Your shift can't start without your location"
          message="Dispatch and your next customer follow the truck by this phone. Allow precise location for Haulyard in Settings. It is shared only during a shift."
        />
      </Page>
    );
  }

  const holder = ({ driverId, driverName }: DriverTruck): string =>
    driverId === userId ? 'Yours today' : (driverName ?? 'Free');
  const footer = (
    <>
      {truck && <OpenDefects brief truck={truck} />}
      <Text variant="caption" muted align="center">
        Haulyard shares your location with dispatch and with the customer you are heading to, also in the
        background, until you end your shift.
      </Text>
      <Button
        kind="main"
        size="driver"
        title="Start shift"
        disabled={!truck}
        loading={starting}
        onPress={press}
      />
    </>
  );
  return (
    <Page narrow title="Start shift" footer={footer}>
      <QueryView query={query}>
        {({ trucks }) =>
          trucks.length === 0 ? (
            <Empty icon={Truck} title="No trucks yet" message="Ask the office to add your truck." />
          ) : (
            <Section title="Which truck are you in?">
              <BigChoice
                hideLabel
                label="Truck"
                value={truck?.id}
                onChange={setPickedId}
                options={[...trucks]
                  .sort((a, b) => Number(b.driverId === userId) - Number(a.driverId === userId))
                  .map((one) => ({
                    value: one.id,
                    label: one.name,
                    detail: dotted(one.plate, holder(one)),
                  }))}
              />
            </Section>
          )
        }
      </QueryView>
    </Page>
  );
}
