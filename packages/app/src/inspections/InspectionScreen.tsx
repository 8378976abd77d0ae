import { inspectionsApi } from '@haulyard/core/inspections/api';
import {
  type Defect,
  INSPECTION_NAMES,
  PART_NAMES,
  REPAIR_NAMES,
} from '@haulyard/core/inspections/inspection';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat } from '../api';
import { Photo } from '../files';
import { ChoiceField, FormDialog, TextField, useApiForm } from '../forms';
import { useParams } from '../navigation';
import { Banner, Button, Card, Details, Link, optionsOf, Page, QueryView, Row, Section, Text } from '../ui';
import { VerdictBadge } from './VerdictBadge';

export function InspectionScreen(): ReactNode {
  const format = useFormat();
  const query = useApi(inspectionsApi.get, { id: useParams<{ id: string }>().id });
  const { data } = query;
  return (
    <Page
      title={data ? `${INSPECTION_NAMES[data.kind]} inspection` : 'Inspection'}
      badge={data && <VerdictBadge inspection={data} />}
    >
      <QueryView query={query}>
        {({ truckId, truckName, driverName, at, odometer, defects }) => (
          <>
            <Details
              items={{
                Truck: <Link to={`/trucks/${truckId}`}>{truckName}</Link>,
                Driver: driverName,
                When: format.dateTime(at),
                Odometer: odometer !== null && `${format.number(odometer)} ${format.usesMiles ? 'mi' : 'km'}`,
              }}
            />
            {defects.length > 0 && (
              <Section title="Defects">
                {defects.map((defect) => (
                  <DefectCard key={defect.id} defect={defect} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}

function DefectCard({ defect }: { defect: Defect }): ReactNode {
  const format = useFormat();
  const [closing, setClosing] = useState(false);
  const { part, note, photoId, repair, repairNote, repairedAt, repairedByName } = defect;
  return (
    <Card gap={8}>
      <Text weight="semibold">{PART_NAMES[part]}</Text>
      <Text selectable>{note}</Text>
      {photoId && <Photo fileId={photoId} label={`Photo: ${PART_NAMES[part]}`} />}
      {repair ? (
        <Banner tone="green" title={REPAIR_NAMES[repair]}>
          {`${repairNote}\nRecorded by ${repairedByName}, ${format.dateTime(repairedAt!)}`.trim()}
        </Banner>
      ) : (
        <Row>
          <Button icon={Wrench} title="Record repair" onPress={() => setClosing(true)} />
        </Row>
      )}
      {closing && <RepairDialog defect={defect} onClose={() => setClosing(false)} />}
    </Card>
  );
}

function RepairDialog({ defect, onClose }: { defect: Defect; onClose: () => void }): ReactNode {
  const form = useApiForm(inspectionsApi.repair, {
    values: { id: defect.id, repair: 'repaired', note: '' },
    done: 'Defect closed',
    onDone: onClose,
  });
  return (
    <FormDialog title={PART_NAMES[defect.part]} form={form} submit="Close defect" onClose={onClose}>
      <ChoiceField label="Outcome" options={optionsOf(REPAIR_NAMES)} {...form.field('repair')} />
      <TextField label="What was done" optional multiline autoFocus {...form.field('note')} />
    </FormDialog>
  );
}
