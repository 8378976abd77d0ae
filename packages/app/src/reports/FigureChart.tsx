import { minorDigits } from '@haulyard/core/money/money';
import type { Series } from '@haulyard/core/reports/api';
import { type FigureName, FIGURES } from '@haulyard/core/reports/figures';
import { rangeName, type Step } from '@haulyard/core/reports/range';
import { symbolOf, written } from '@haulyard/core/reports/units';
import { type ReactNode, useMemo } from 'react';
import { useFormat, useMe, useToday } from '../api';
import { Chart, type Point } from './chart/Chart';

interface FigureChartProps {
  figure: FigureName;
  step: Step;
  current: Series;
  before: Series;
}

export function FigureChart({ figure, step, current, before }: FigureChartProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { currency } = useMe().company;
  const { name, unit } = FIGURES[figure];

  const points = useMemo(() => {
    const tick = new Intl.DateTimeFormat(format.locale, {
      timeZone: 'UTC',
      month: 'short',
      [step === 'month' ? 'year' : 'day']: 'numeric',
    });
    const pointsOf = (series: Series): Point[] =>
      series.steps.map((days) => {
        const isGap = FIGURES[figure].average || days.from > today || series.figures[figure] === null;
        const value = days.figures[figure] ?? (isGap ? null : 0);
        return {
          value,
          words: () => ({
            tick: tick.format(new Date(days.from)),
            name: rangeName(days, format),
            value: written(value, FIGURES[figure].unit, format),
          }),
        };
      });
    return { current: pointsOf(current), before: pointsOf(before) };
  }, [figure, step, current, before, format, today]);

  const whole = unit === 'money' ? 10 ** minorDigits(currency) : 1;
  // Hermes has no compact notation.
  function tickOf(stored: number): string {
    const value = stored / whole;
    const [size, letter] =
      Math.abs(value) >= 1e6 ? [1e6, 'M'] : Math.abs(value) >= 1000 ? [1000, 'k'] : [1, ''];
    const digits = (value / size).toLocaleString(format.locale, {
      ...(unit === 'money' && { style: 'currency', currency }),
      minimumFractionDigits: 0,
      maximumFractionDigits: 3,
    });
    const symbol = unit === 'co2' ? 't' : (symbolOf(unit, format) ?? '');
    return `${digits}${letter}${unit === 'percent' ? '' : ' '}${symbol}`.trim();
  }
  const least = unit === 'percent' ? 100 : unit === 'co2' ? 0.04 : 4 * whole;
  return <Chart label={`${name} by ${step}`} {...points} least={least} tickOf={tickOf} />;
}
