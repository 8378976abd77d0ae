import { type Preset, PRESETS, Range, rangeName } from '@haulyard/core/reports/range';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { useFormat, useToday } from '../api';
import { DateField, FormDialog, useForm } from '../forms';
import { useParams, useSetParams } from '../navigation';
import { Columns, Empty, Menu } from '../ui';

export interface ChosenRange {
  range: Range;
  /** A preset moves on with the days. */
  preset?: Preset;
  /** Why the dates in the URL are refused. */
  problem?: string;
}

export function useRange(usual: Preset = '30days'): ChosenRange {
  const { from, to, period = '' } = useParams();
  const preset = Object.hasOwn(PRESETS, period) ? (period as Preset) : usual;
  const range = PRESETS[preset].on(useToday());
  if (!from && !to) return { range, preset };
  const { data, error } = Range.safeParse({ from, to });
  return { range: data ?? range, problem: error?.issues[0]?.message };
}

export function RefusedRange({ problem }: { problem: string }): ReactNode {
  return <Empty icon={CalendarX} title={problem} message="Choose other dates." />;
}

export function RangePicker({ range, preset, problem }: ChosenRange): ReactNode {
  const format = useFormat();
  const setParams = useSetParams();
  const [typing, setTyping] = useState(false);
  const choose = (choice: Range | { period: string }): void => {
    setParams({ period: undefined, from: undefined, to: undefined, step: undefined, ...choice });
    setTyping(false);
  };
  const presets = Object.entries(PRESETS).map(([period, { name }]) => ({
    label: name,
    onPress: () => choose({ period }),
  }));
  return (
    <>
      <Menu
        icon={Calendar}
        title={problem ? 'Choose dates' : preset ? PRESETS[preset].name : rangeName(range, format)}
        items={[...presets, { label: 'Other dates…', onPress: () => setTyping(true) }]}
      />
      {typing && <RangeDialog range={range} onChoose={choose} onClose={() => setTyping(false)} />}
    </>
  );
}

interface DialogProps {
  range: Range;
  onChoose: (range: Range) => void;
  onClose: () => void;
}

function RangeDialog({ range, onChoose, onClose }: DialogProps): ReactNode {
  const form = useForm(Range, { values: range, guard: false, onSubmit: onChoose });
  return (
    <FormDialog title="Dates" form={form} submit="Show report" onClose={onClose}>
      <Columns min={140}>
        <DateField label="First day" {...form.field('from')} />
        <DateField label="Last day" {...form.field('to')} />
      </Columns>
    </FormDialog>
  );
}
