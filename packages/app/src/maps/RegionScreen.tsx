import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { IMPORT_STEPS, mapsApi, MAX_REGION_BYTES } from '@haulyard/core/maps/api';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useFormat, useMe } from '../api';
import { pickDocument } from '../files';
import { TextField } from '../forms';
import {
  Badge,
  Banner,
  Button,
  Details,
  Page,
  ProgressBar,
  QueryView,
  Row,
  Section,
  Stack,
  Text,
  toastError,
} from '../ui';
import { MapView } from './MapView';

type Status = OutputOf<typeof mapsApi.region>;

export function RegionScreen(): ReactNode {
  const status = useApi(mapsApi.region, {}, { refetchInterval: 1500 });
  return (
    <Page title="Map" narrow>
      <QueryView query={status}>
        {({ region, upload }) => (
          <>
            <RegionInUse region={region} />
            <ReplaceRegion upload={upload} onUploaded={() => void status.refetch()} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

function RegionInUse({ region }: Pick<Status, 'region'>): ReactNode {
  const format = useFormat();
  const [west, south, east, north] = region.bounds;
  const { yard } = useMe().company;
  const offMap = yard && (yard.lon < west || yard.lon > east || yard.lat < south || yard.lat > north);
  return (
    <Section
      title={region.name}
      actions={
        region.sample ? <Badge tone="amber" label="Sample town" /> : <Badge tone="green" label="In use" />
      }
    >
      {offMap && (
        <Banner tone="amber" action={<Button size="small" title="Change the yard" to="/settings/company" />}>
          Your yard is outside this map, so trips from it are straight-line estimates.
        </Banner>
      )}
      <MapView
        key={region.id}
        label={`Map of ${region.name}`}
        height={320}
        markers={yard ? [{ id: 'yard', kind: 'yard', point: yard, caption: 'Yard' }] : []}
        fit={[
          { lon: west, lat: south },
          { lon: east, lat: north },
        ]}
      />
      <Details
        items={{
          Streets: format.number(region.streets),
          Addresses: format.number(region.addresses),
          Routes: region.routing ? "By road, within each truck's limits" : 'Straight-line estimates',
          Added: !region.sample && format.dateTime(region.importedAt),
        }}
      />
    </Section>
  );
}

function ReplaceRegion({
  upload,
  onUploaded,
}: Pick<Status, 'upload'> & { onUploaded: () => void }): ReactNode {
  const [clip, setClip] = useState('');
  const [clipError, setClipError] = useState<string>();
  const send = useAction(mapsApi.upload, { onDone: onUploaded });

  async function choose(): Promise<void> {
    const box = clip.trim() || undefined;
    const fault = mapsApi.upload.input.shape.clip.safeParse(box).error?.issues[0]?.message;
    setClipError(fault);
    const file = fault ? null : await pickDocument(['.pbf']);
    if (!file) return;
    if (file.blob.size > MAX_REGION_BYTES)
      throw new Error('That file is over 1 GB. Add it from the command line.');
    await send.run({ name: file.name, clip: box }, { body: file.blob });
  }

  return (
    <Section
      title="Load your area"
      description="Download the OpenStreetMap extract of your state or county as an .osm.pbf file, from download.geofabrik.de for example. The present map keeps working until the new one is ready."
    >
      {upload?.state === 'failed' && !send.pending && (
        <Banner tone="red" title="The last file was not loaded">
          {upload.reason}
        </Banner>
      )}
      {upload?.state === 'building' ? (
        <Stack gap={8}>
          <Text>{IMPORT_STEPS[upload.step]}…</Text>
          <ProgressBar label={IMPORT_STEPS[upload.step]} value={upload.share} />
        </Stack>
      ) : (
        <>
          <TextField
            label="Keep only this area"
            optional
            hint="West, south, east and north, in degrees. A smaller area builds faster."
            placeholder="-76.8, 39.3, -76.6, 39.5"
            value={clip}
            onChange={setClip}
            error={clipError}
          />
          <Row>
            <Button
              kind="main"
              icon={Upload}
              title="Choose a map file"
              loading={send.pending}
              onPress={() => void choose().catch(toastError)}
            />
          </Row>
        </>
      )}
    </Section>
  );
}
