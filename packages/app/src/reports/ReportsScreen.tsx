import { Step } from '@haulyard/core/reports/range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useMe } from '../api';
import { useParams, useSetParams } from '../navigation';
import { Columns, Menu, Page, Spacer, Stack, Tabs, useTheme } from '../ui';
import { Assumptions } from './Caveats';
import { Headlines } from './Headlines';
import { RangePicker, RefusedRange, useRange } from './RangePicker';
import { SheetSection } from './SheetTable';
import { VIEWS } from './views';

export function ReportsScreen(): ReactNode {
  const { wide } = useTheme();
  const params = useParams();
  const setParams = useSetParams();
  const { numbersContainers } = useMe().company;
  const chosen = useRange();
  const { range, problem } = chosen;
  const view = VIEWS.find(({ value }) => value === params.tab) ?? VIEWS[0]!;
  const step = Step.safeParse(params.step).data;
  const open = (tab?: string): void => setParams({ tab, figure: undefined });
  return (
    <Page
      title="Reports"
      toolbar={
        <>
          {wide ? (
            <Tabs label="Reports" options={VIEWS} value={view.value} onChange={open} />
          ) : (
            <Menu
              icon={ChevronDown}
              title={view.label}
              items={VIEWS.map(({ label, value }) => ({ label, onPress: () => open(value) }))}
            />
          )}
          <Spacer />
          <RangePicker {...chosen} />
        </>
      }
    >
      {problem ? (
        <RefusedRange problem={problem} />
      ) : (
        <Stack key={view.label} gap={24} style={{ width: '100%', maxWidth: 1400, alignSelf: 'center' }}>
          <Stack>
            <Headlines view={view} range={range} />
            <Assumptions view={view} />
          </Stack>
          {view.sheets.map((sheets) => (
            <Columns key={sheets[0]} min={540} gap={24}>
              {sheets
                .filter((sheet) => sheet !== 'idle' || numbersContainers)
                .map((sheet) => (
                  <SheetSection
                    key={sheet}
                    query={{ sheet, ...range, ...(sheet === 'periods' && { step }) }}
                  />
                ))}
            </Columns>
          ))}
        </Stack>
      )}
    </Page>
  );
}
