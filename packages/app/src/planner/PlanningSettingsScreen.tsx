import { plannerApi, type PlannerSettings } from '@haulyard/core/planner/api';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { Form, MoneyField, TimeField, useApiForm } from '../forms';
import { Columns, Page, QueryView } from '../ui';

export function PlanningSettingsScreen(): ReactNode {
  return (
    <Page narrow title="Route planning">
      <QueryView query={useApi(plannerApi.settings, {}, { persist: false })}>
        {(saved) => <SettingsForm saved={saved} />}
      </QueryView>
    </Page>
  );
}

function SettingsForm({ saved }: { saved: PlannerSettings }): ReactNode {
  const form = useApiForm(plannerApi.saveSettings, { values: saved, done: 'Settings saved' });
  return (
    <Form form={form} submit="Save settings">
      <Columns min={220}>
        <TimeField label="Trucks leave the yard at" {...form.field('dayStarts')} />
        <TimeField label="Trucks are back by" {...form.field('dayEnds')} />
      </Columns>
      <MoneyField
        label="An hour of a truck and its driver costs"
        hint="A plan drives further to a cheaper facility only where the saving pays for the time."
        {...form.field('hourlyCost')}
      />
    </Form>
  );
}
