import { reportsApi } from '@haulyard/core/reports/api';
import { FIGURES } from '@haulyard/core/reports/figures';
import { type Range, rangeName, Step, STEP_NAMES, usualStep } from '@haulyard/core/reports/range';
import Rows from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { useApi, useFormat } from '../api';
import { useParams, useSetParams } from '../navigation';
import { Button, Card, Divider, optionsOf, QueryView, Row, Segmented, Stack, Text, useTheme } from '../ui';
import { Caveats } from './Caveats';
import { useInks } from './chart/inks';
import { FigureChart } from './FigureChart';
import { ExportSheet, LIVE } from './SheetTable';
import { Tiles } from './Tiles';
import { type ReportView, rowsBehind } from './views';

/** A view's figures, the chart of the chosen one, and how it is defined. */
export function Headlines({ view, range }: { view: ReportView; range: Range }): ReactNode {
  const { wide, gutter } = useTheme();
  const inks = useInks();
  const params = useParams();
  const setParams = useSetParams();
  const step = Step.safeParse(params.step).data ?? usualStep(range);
  const figure = view.figures.find((name) => name === params.figure) ?? view.figures[0]!;
  const summary = useApi(
    reportsApi.summary,
    { ...range, step, figures: [...view.figures, ...view.caveats] },
    // Years by the day are too large to keep offline.
    { ...LIVE, persist: step === usualStep(range) },
  );
  return (
    <QueryView query={summary}>
      {({ current, before }) => (
        <Stack>
          <Card padding={0} gap={0}>
            <Tiles
              names={view.figures}
              current={current.figures}
              before={before.figures}
              chosen={figure}
              onChoose={(chosen) => setParams({ figure: chosen })}
            />
            <Stack padding={wide ? gutter : 12} style={{ paddingVertical: 12 }}>
              <Row wrap gap={12}>
                <Row wrap gap={16} style={{ rowGap: 0, flexShrink: 1 }}>
                  <Key range={current} color={inks.current} />
                  <Key range={before} color={inks.before} dashes="4 3" />
                </Row>
                <Row style={{ flexGrow: 1 }} justify={wide ? 'flex-end' : 'space-between'}>
                  <Segmented
                    label="Chart by"
                    options={optionsOf(STEP_NAMES)}
                    value={step}
                    onChange={(chosen) => setParams({ step: chosen })}
                  />
                  <ExportSheet query={{ sheet: 'figures', ...range, step, ascending: true }} />
                </Row>
              </Row>
              <FigureChart {...{ figure, step, current, before }} />
            </Stack>
            <Divider />
            <Row wrap gap={12} padding={wide ? gutter : 12} style={{ paddingVertical: 12 }}>
              <Text variant="caption" muted style={{ flexGrow: 1, flexBasis: 280 }}>
                <Text variant="caption" weight="medium">
                  {FIGURES[figure].name}.{' '}
                </Text>
                {FIGURES[figure].definition}
              </Text>
              <Button size="small" icon={Rows} title="See the rows" to={rowsBehind(figure, range)} />
            </Row>
          </Card>
          <Caveats names={view.caveats} figures={current.figures} range={range} />
        </Stack>
      )}
    </QueryView>
  );
}

function Key({ range, color, dashes }: { range: Range; color: string; dashes?: string }): ReactNode {
  return (
    <Row gap={6}>
      <Svg aria-hidden width={18} height={2}>
        <Line x2={18} y1={1} y2={1} stroke={color} strokeWidth={2} strokeDasharray={dashes} />
      </Svg>
      <Text variant="caption" muted>
        {rangeName(range, useFormat())}
      </Text>
    </Row>
  );
}
