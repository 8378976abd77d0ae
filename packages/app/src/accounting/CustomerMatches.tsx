import { accountingApi } from '@haulyard/core/accounting/api';
import { count } from '@haulyard/core/company/format';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useFormat } from '../api';
import { SelectField } from '../forms';
import { go } from '../navigation';
import { Button, Card, Columns, QueryView, Row, Section, Stat } from '../ui';
import { MatchDialog } from './MatchDialog';

export function CustomerMatches(): ReactNode {
  const { number } = useFormat();
  const comparison = useApi(accountingApi.compareCustomers, {}, { persist: false });
  const bringIn = useAction(accountingApi.importCustomers, { onDone: ({ id }) => go(`/import/${id}`) });
  const [matching, setMatching] = useState<{ id: string; name: string }>();
  return (
    <Section
      title="Customers"
      description="Customers of the same name are matched. The rest of yours are added there by their first invoice."
    >
      <QueryView query={comparison}>
        {({ matched, onlyHere, onlyThere }) => (
          <Card gap={16}>
            <Columns min={90}>
              <Stat label="Matched" value={number(matched)} />
              <Stat label="Only here" value={number(onlyHere.length)} />
              <Stat label="Only there" value={number(onlyThere)} />
            </Columns>
            {onlyHere.length > 0 && (
              <SelectField
                label="Is one of yours there under another name?"
                placeholder="Choose a customer to match"
                options={onlyHere.map(({ id, name }) => ({ value: id, label: name }))}
                value={null}
                onChange={(id) => setMatching(onlyHere.find((customer) => customer.id === id))}
              />
            )}
            {onlyThere > 0 && (
              <Row>
                <Button
                  title={`Import ${count(onlyThere, 'customer')}`}
                  loading={bringIn.pending}
                  onPress={() => void bringIn.run({})}
                />
              </Row>
            )}
          </Card>
        )}
      </QueryView>
      {matching && <MatchDialog {...matching} startsMatching onClose={() => setMatching(undefined)} />}
    </Section>
  );
}
