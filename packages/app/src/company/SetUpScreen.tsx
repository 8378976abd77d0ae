import { companyApi, type SetUpSteps } from '@haulyard/core/company/api';
import { mapsApi } from '@haulyard/core/maps/api';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useMe } from '../api';
import { go } from '../navigation';
import { Banner, Button, Icon, List, ListRow, Page, ProgressBar, QueryView, Row, Stack, Text } from '../ui';
import { type Step, STEPS } from './set-up-steps';

export function SetUpScreen(): ReactNode {
  return (
    <Page narrow title="Set-up checklist">
      <QueryView query={useApi(companyApi.checklist, {})}>
        {(checklist) => <Checklist {...checklist} />}
      </QueryView>
    </Page>
  );
}

function Checklist({ done, hidden }: { done: SetUpSteps; hidden: boolean }): ReactNode {
  const { company, operator } = useMe();
  const onSampleMap = useApi(mapsApi.region, operator ? {} : null).data?.region.sample;
  const hide = useAction(companyApi.update, {
    done: 'The checklist is still under Settings',
    onDone: () => go('/'),
  });
  const [open, setOpen] = useState<Step>();
  const left = STEPS.filter(({ key }) => !done[key]);
  const row = (step: Step): ReactNode => (
    <ListRow
      key={step.key}
      title={step.title}
      {...(done[step.key]
        ? { subtitle: 'Done', to: step.home, leading: <Icon icon={CircleCheck} tone="green" size={22} /> }
        : {
            subtitle: step.why,
            leading: <Icon icon={Circle} size={22} />,
            actions: (
              <Button
                kind={step === left[0] ? 'main' : 'plain'}
                title={step.action}
                disabled={step.needsSizes && company.sizes.length === 0}
                onPress={() => setOpen(step)}
              />
            ),
          })}
    />
  );
  return (
    <>
      <Stack gap={4}>
        <Text variant="title" level={2}>
          {left.length > 0 ? 'Welcome to Haulyard' : `${company.name} is ready to haul`}
        </Text>
        <Text muted>
          {left.length > 0
            ? `Five short steps get ${company.name} to its first haul. You can change any of it later.`
            : 'Take an order and drag it onto the truck. When the driver completes it, its invoice is made.'}
        </Text>
      </Stack>
      {onSampleMap && (
        <Banner tone="blue" action={<Button size="small" title="Load your map" to="/settings/map" />}>
          The map is a sample town. To try it out, use an address like 120 Quarry Rd.
        </Banner>
      )}
      <Stack gap={8}>
        <Text variant="caption" weight="medium" muted>
          {STEPS.length - left.length} of {STEPS.length} done
        </Text>
        <ProgressBar label="Steps done" value={1 - left.length / STEPS.length} />
      </Stack>
      <List>{STEPS.map(row)}</List>
      <Row wrap>
        {left.length === 0 && <Button kind="main" title="Take your first order" to="/orders/new" />}
        {left.length === 0 && <Button title="Add a disposal facility" to="/facilities?add=1" />}
        {left.length === 0 && <Button title="Set tax and terms" to="/settings/invoicing" />}
        <Button title="Import your customers" to="/import" />
        {left.length > 0 && !hidden && (
          <Button
            kind="quiet"
            title="Hide the checklist"
            onPress={() => void hide.run({ checklistHidden: true })}
          />
        )}
      </Row>
      {open && <open.Dialog onClose={() => setOpen(undefined)} />}
    </>
  );
}
