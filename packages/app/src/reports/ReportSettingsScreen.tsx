import { reportsApi } from '@haulyard/core/reports/api';
import { factorSource, FUEL_SOURCES, WARM_SOURCE } from '@haulyard/core/reports/emissions';
import { type ReportSettings, STREAM_NAMES } from '@haulyard/core/reports/settings';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { DecimalField, Form, IntegerField, MoneyField, SelectField, useApiForm } from '../forms';
import { Columns, List, optionsOf, Page, QueryView, Section, Stack, Text } from '../ui';
import { FUEL_WORDS } from './fuel-words';

export function ReportSettingsScreen(): ReactNode {
  const settings = useApi(reportsApi.settings, {}, { persist: false });
  return (
    <Page narrow title="Costs and emissions">
      <QueryView query={settings}>{(saved) => <Settings saved={saved} />}</QueryView>
    </Page>
  );
}

function Settings({ saved }: { saved: ReportSettings }): ReactNode {
  const form = useApiForm(reportsApi.saveSettings, { values: saved, done: 'Settings saved' });
  const units = FUEL_WORDS[saved.fuel.units];
  return (
    <Form form={form} submit="Save settings">
      <Stack gap={32}>
        <Section title="Truck cost" description="A change applies to past periods too.">
          <Columns min={260}>
            <MoneyField
              label="An hour of a truck and its driver"
              hint="Route planning uses it too."
              {...form.field('hourlyCost')}
            />
            <IntegerField
              label="A stop that was not timed takes"
              suffix="minutes"
              hint="Driving and tipping included."
              {...form.field('untimedMinutes')}
            />
          </Columns>
        </Section>
        <Section title="Truck emissions">
          <Columns min={260}>
            <DecimalField
              label="Fuel economy"
              suffix={units.economy}
              hint={FUEL_SOURCES.economy}
              {...form.field('fuel.economy')}
            />
            <DecimalField
              label="Fuel factor"
              suffix={units.kgCo2}
              hint={FUEL_SOURCES.kgCo2}
              {...form.field('fuel.kgCo2')}
            />
          </Columns>
        </Section>
        <Section
          title="Materials"
          description={`In the rate by destination, a mixed load takes its facility's own rate, and soil is left out. Factors are in tonnes of CO₂e for each short ton. ${WARM_SOURCE}`}
        >
          <List>
            {saved.materials.map((rule, index) => (
              <Stack key={rule.material} role="group" aria-label={rule.material} padding={16} gap={8}>
                <Stack gap={0}>
                  <Text weight="semibold">{rule.material}</Text>
                  <Text variant="caption" muted>
                    {factorSource(rule)}
                  </Text>
                </Stack>
                <Columns min={150}>
                  <DecimalField
                    signed
                    label="Factor if recycled"
                    {...form.field(`materials[${index}].recycled`)}
                  />
                  <DecimalField
                    signed
                    label="Factor if landfilled"
                    {...form.field(`materials[${index}].landfilled`)}
                  />
                  <SelectField
                    label="Counts as"
                    options={optionsOf(STREAM_NAMES)}
                    {...form.field(`materials[${index}].stream`)}
                  />
                </Columns>
              </Stack>
            ))}
          </List>
        </Section>
      </Stack>
    </Form>
  );
}
