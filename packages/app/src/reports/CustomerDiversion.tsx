import { count } from '@haulyard/core/company/format';
import { customersApi } from '@haulyard/core/customers/api';
import { siteName } from '@haulyard/core/customers/site';
import { diversionApi, type DiversionReport } from '@haulyard/core/reports/api';
import { diversionFileName, methodNotes, unweighedNote } from '@haulyard/core/reports/diversion-notes';
import { written } from '@haulyard/core/reports/units';
import Download from 'lucide-react-native/icons/download';
import Recycle from 'lucide-react-native/icons/recycle';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat, useMe } from '../api';
import { saveDownload } from '../files';
import { SelectField } from '../forms';
import { useParams, useSetParams } from '../navigation';
import {
  Banner,
  Card,
  Columns,
  Empty,
  QueryView,
  Row,
  Section,
  Stack,
  Stat,
  Table,
  Text,
  useTheme,
} from '../ui';
import { presentation } from './presentation';
import { RangePicker, RefusedRange, useRange } from './RangePicker';
import { SaveButton } from './SaveButton';

const GROUPS = {
  fields: ['name', 'tons', 'loads', 'diverted', 'diversion', 'byDestination'],
  sort: 'tons',
} as const;
const LOADS = { fields: ['date', 'site', 'ticket', 'material', 'facility', 'fate', 'tons'] } as const;
const LOADS_AT_ONCE = 25;

/** A customer's diversion report, as the office and the portal both show it. */
export function CustomerDiversion({ customerId }: { customerId: string }): ReactNode {
  const { wide } = useTheme();
  const { siteId } = useParams();
  const setParams = useSetParams();
  const chosen = useRange('12months');
  const query = { customerId, siteId, ...chosen.range };
  const report = useApi(diversionApi.get, query, { keepPrevious: true, persist: false });
  const sites = useApi(customersApi.sites, { customerId }).data ?? [];
  const save = (kind: 'pdf' | 'csv') => () =>
    saveDownload(diversionApi[kind], query, `${diversionFileName(query)}.${kind}`);
  const disabled = !!chosen.problem;
  return (
    <>
      <Row wrap justify="space-between">
        <Row style={{ width: wide ? 460 : '100%' }}>
          <RangePicker {...chosen} />
          <Stack grow>
            <SelectField
              hideLabel
              label="Site"
              options={[
                { value: 'all', label: 'All sites' },
                ...sites.map((site) => ({ value: site.id, label: siteName(site) })),
              ]}
              value={siteId ?? 'all'}
              onChange={(id) => setParams({ siteId: id === 'all' ? undefined : id })}
            />
          </Stack>
        </Row>
        <Row style={{ flexGrow: wide ? 0 : 1 }}>
          <SaveButton title="Download CSV" disabled={disabled} save={save('csv')} style={{ flexGrow: 1 }} />
          <SaveButton
            kind="main"
            icon={Download}
            title="Download PDF"
            disabled={disabled}
            save={save('pdf')}
            style={{ flexGrow: 1 }}
          />
        </Row>
      </Row>
      {chosen.problem ? (
        <RefusedRange problem={chosen.problem} />
      ) : (
        <QueryView query={report}>{(data) => <Report report={data} />}</QueryView>
      )}
    </>
  );
}

function Report({ report }: { report: DiversionReport }): ReactNode {
  const format = useFormat();
  const { company } = useMe();
  const setParams = useSetParams();
  const [shown, setShown] = useState(LOADS_AT_ONCE);
  const { total, materials, sites, loads } = report;
  if (loads.length === 0)
    return (
      <Empty
        icon={Recycle}
        title="No loads in this period"
        message="A load appears here once it has been collected."
      />
    );
  return (
    <>
      <Card>
        <Columns min={140} gap={16}>
          <Stat
            label="Diversion rate"
            value={written(total.diversion, 'percent', format)}
            note="By material"
          />
          <Stat
            label="By destination"
            value={written(total.byDestination, 'percent', format)}
            note="As LEED v4 counts it"
          />
          <Stat
            label="Hauled"
            value={written(total.tons, 'tons', format)}
            note={count(loads.length, 'load')}
          />
          <Stat label="Diverted" value={written(total.diverted, 'tons', format)} note="By destination" />
        </Columns>
        {total.unweighed ? <Banner tone="amber">{unweighedNote(total.unweighed)}</Banner> : null}
      </Card>
      <Section title="Materials">
        <Table label="Materials" {...presentation({ ...GROUPS, of: 'Material' }, materials)} />
      </Section>
      {sites.length > 1 && (
        <Section title="Sites">
          <Table
            label="Sites"
            {...presentation({ ...GROUPS, of: 'Site' }, sites)}
            onRowPress={({ id }) => setParams({ siteId: id })}
          />
        </Section>
      )}
      <Section title="Loads">
        <Table
          label="Loads"
          {...presentation(LOADS, loads.slice(-shown).reverse())}
          to={({ link }) => link!}
          more={{ hasMore: shown < loads.length, loadingMore: false, loadMore: () => setShown(shown * 2) }}
        />
      </Section>
      <Section title="How the rates are counted">
        <Stack gap={4} style={{ maxWidth: 720 }}>
          {methodNotes(company, report).map((note) => (
            <Text key={note} variant="caption" muted>
              {note}
            </Text>
          ))}
        </Stack>
      </Section>
    </>
  );
}
