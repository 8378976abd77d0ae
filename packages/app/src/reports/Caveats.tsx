import { count, type Format } from '@haulyard/core/company/format';
import { reportsApi } from '@haulyard/core/reports/api';
import type { Figures } from '@haulyard/core/reports/figures';
import type { Range } from '@haulyard/core/reports/range';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useApi, useFormat, useMe } from '../api';
import { Banner, Button, Icon, Link, Row, Text } from '../ui';
import { FUEL_WORDS } from './fuel-words';
import { type Caveat, type ReportView, rowsBehind } from './views';

const WORDS: Record<Caveat, (value: number, format: Format) => string> = {
  drafted: (amount, { money }) => `${money(amount)} in drafts is not yet revenue`,
  unpriced: (jobs) => `${count(jobs, 'job has', 'jobs have')} no price yet`,
  unweighed: (loads) => `${count(loads, 'load has', 'loads have')} no weight yet`,
  uncosted: (loads) => `${count(loads, 'load has', 'loads have')} no tipping cost`,
  untimed: (jobs) => `${count(jobs, 'stop was', 'stops were')} not timed`,
};

/** What the figures could not count, each a link to its rows. */
export function Caveats({
  names,
  figures,
  range,
}: {
  names: Caveat[];
  figures: Figures;
  range: Range;
}): ReactNode {
  const format = useFormat();
  const present = names.filter((name) => figures[name]);
  if (present.length === 0) return null;
  return (
    <Row wrap gap={24} style={{ rowGap: 12 }}>
      {present.map((name) => (
        <Row key={name} gap={6} style={{ flexShrink: 1 }}>
          <Icon icon={Info} size={14} tone="amber" />
          <Link variant="caption" to={rowsBehind(name, range)}>
            {WORDS[name](figures[name]!, format)}
          </Link>
        </Row>
      ))}
    </Row>
  );
}

/** The settings on which a view rests. */
export function Assumptions({ view }: { view: ReportView }): ReactNode {
  const format = useFormat();
  const { user, company } = useMe();
  const settings = useApi(reportsApi.settings, {}).data;
  if (!settings) return null;
  const { hourlyCost, untimedMinutes, fuel } = settings;
  const { economy, kgCo2 } = FUEL_WORDS[fuel.units];
  const text = {
    margin: `A truck costs ${format.money(hourlyCost)} an hour. A stop that was not timed counts as ${untimedMinutes} minutes.`,
    diversion: `Diversion materials: ${company.diversionMaterials.join(', ') || 'none'}. Open a customer for a report to hand in.`,
    emissions: `All of these are estimates. Trucks are taken at ${fuel.economy} ${economy} and ${fuel.kgCo2} ${kgCo2}. The recycling factors compare scenarios, and are not for an emissions inventory.`,
  }[view.value ?? ''];
  const settingsUrl = view.value === 'diversion' ? '/settings/containers' : '/settings/reports';
  const change = user.role === 'admin' && <Button size="small" title="Change" to={settingsUrl} />;
  return text ? (
    <Banner action={change}>
      <Text variant="caption">{text}</Text>
    </Banner>
  ) : null;
}
