import { isOpen } from '@haulyard/core/driver/changes';
import type { Stop } from '@haulyard/core/driver/day';
import { jobName } from '@haulyard/core/orders/service';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { dial, navigateTo } from '../device/hand-off';
import { ThreadButton } from '../messages/ThreadButton';
import { go } from '../navigation';
import { Banner, Button, Card, Columns, Details, Page, Row, Stack, Text, toastError } from '../ui';
import { record } from './commands';
import { WithStop } from './FromDay';
import { placeOf, StopStanding } from './StopRows';
import { useDay } from './useDay';
import { useFacilityFor } from './useFacilities';
import { useSteady } from './useSteady';

export function StopScreen(): ReactNode {
  return <WithStop>{(stop) => <StopPage stop={stop} />}</WithStop>;
}

export function StopPage({ stop }: { stop: Stop }): ReactNode {
  const day = useDay().data;
  const facility = useFacilityFor(stop);
  const { id, site, phone } = stop;
  const notes = Object.entries({
    Gate: site.gateNotes,
    Placement: site.placementNotes,
    Notes: stop.notes,
  }).filter(([, text]) => text);
  const ticket = day?.loads.some((load) => load.id === id) && (
    <Button kind="main" size="driver" title="Add scale ticket" to={`/loads/${id}`} />
  );
  return (
    <Page
      narrow
      title={`Order ${stop.number}`}
      footer={stop.status === 'completed' ? ticket : <NextStep stop={stop} />}
    >
      <Stack gap={4}>
        <StopStanding stop={stop} />
        <Text variant="job" level={2}>
          {jobName(stop)}
        </Text>
        <Text variant="heading">{stop.customerName}</Text>
        <Text variant="title" weight="regular" selectable>
          {placeOf(stop)}
        </Text>
      </Stack>
      <Row wrap>
        <Button
          size="driver"
          icon={Navigation}
          title="Navigate"
          onPress={() => navigateTo(site)}
          style={{ flexGrow: 2 }}
        />
        {phone ? (
          <Button
            size="driver"
            icon={Phone}
            title="Call"
            onPress={() => dial(phone)}
            style={{ flexGrow: 1 }}
          />
        ) : null}
      </Row>
      {stop.status === 'failed' && (
        <Banner tone="red" title="Couldn't be done">
          {stop.failReason}
        </Banner>
      )}
      {isOpen(stop) && !day?.shift && (
        <Banner tone="amber" action={<Button title="Start shift" to="/shift" />}>
          Your location isn't shared until your shift starts.
        </Banner>
      )}
      {notes.length > 0 && (
        <Card>
          {notes.map(([label, text]) => (
            <Stack key={label} gap={0}>
              <Text weight="medium" muted>
                {label}
              </Text>
              <Text variant="heading" selectable>
                {text}
              </Text>
            </Stack>
          ))}
        </Card>
      )}
      <Details
        items={{
          Material: stop.material,
          Container: stop.containerCode,
          'On the site': isOpen(stop) && !stop.containerCode && stop.codesOnSite.join(', '),
          'Tip at': facility?.name,
          Contact: [site.contactName, phone].filter(Boolean).join(', '),
        }}
      />
      <Stack gap={8}>
        {facility && stop.serviceType === 'dumpAndReturn' && stop.status === 'onSite' && (
          <Button
            size="gloved"
            icon={Navigation}
            title={`Navigate to ${facility.name}`}
            onPress={() => navigateTo(facility)}
          />
        )}
        <ThreadButton orderId={id} title="Message dispatch" size="gloved" />
        {isOpen(stop) && (
          <Columns min={120} gap={8}>
            <Button size="gloved" title="Skip" to={`/stops/${id}/skip`} />
            <Button size="gloved" kind="danger" title="Fail" to={`/stops/${id}/fail`} />
          </Columns>
        )}
      </Stack>
    </Page>
  );
}

function NextStep({ stop }: { stop: Stop }): ReactNode {
  const [saving, setSaving] = useState(false);
  const steady = useSteady(stop.status);
  const take = (step: 'start' | 'arrive') => async (): Promise<void> => {
    setSaving(true);
    await record(step, stop, {}).catch(toastError);
    setSaving(false);
  };
  const step =
    stop.status === 'onSite'
      ? { title: 'Complete', onPress: () => go(`/stops/${stop.id}/complete`) }
      : stop.status === 'enRoute'
        ? { title: 'Arrived', onPress: take('arrive') }
        : { title: stop.status === 'failed' ? 'Try again' : 'Start', onPress: take('start') };
  return <Button kind="main" size="driver" disabled={saving || !steady} {...step} />;
}
