import { weekdayOf } from '@haulyard/core/calendar/dates';
import type { recurringApi } from '@haulyard/core/recurring/api';
import { type Pattern, WEEK_NAMES, WEEKDAY_NAMES } from '@haulyard/core/recurring/pattern';
import type { ReactNode } from 'react';
import { useToday } from '../api';
import { IntegerField, SelectField } from '../forms';
import { ChipsField, WEEKDAY_OPTIONS } from '../records/fields';
import type { EditForm } from '../records/useEditForm';
import { Columns, type Option, optionsOf } from '../ui';

const KINDS = optionsOf({
  weekly: 'Weekly',
  weekdayOfMonth: 'Monthly, on a weekday',
  dayOfMonth: 'Monthly, on a date',
});

const numbered = (names: string[]): Option<number>[] =>
  names.map((label, index) => ({ value: index + 1, label }));

/** The pattern of a kind that falls on `date`. */
function patternThrough(date: string, kind: Pattern['kind']): Pattern {
  const [day, weekday] = [Number(date.slice(8)), weekdayOf(date)];
  if (kind === 'weekly') return { kind, everyWeeks: 1, weekdays: [weekday] };
  return kind === 'dayOfMonth' ? { kind, day } : { kind, week: Math.ceil(day / 7), weekday };
}

export function PatternFields({ form }: { form: EditForm<typeof recurringApi.update> }): ReactNode {
  const today = useToday();
  const kind = form.values.pattern?.kind;
  return (
    <>
      <Columns>
        <SelectField
          label="Repeats"
          options={KINDS}
          value={kind}
          onChange={(next) =>
            next !== kind && form.set('pattern', patternThrough(form.values.startsOn || today, next))
          }
        />
        {kind === 'weekly' && (
          <IntegerField label="Every" suffix="weeks" {...form.field('pattern.everyWeeks')} />
        )}
        {kind === 'dayOfMonth' && (
          <IntegerField
            label="Day of the month"
            hint="31 is the last day of any month."
            {...form.field('pattern.day')}
          />
        )}
      </Columns>
      {kind === 'weekly' && (
        <ChipsField label="On" options={WEEKDAY_OPTIONS} {...form.field('pattern.weekdays')} />
      )}
      {kind === 'weekdayOfMonth' && (
        <Columns>
          <SelectField
            label="Week"
            options={numbered(WEEK_NAMES.map((name) => `The ${name}`))}
            {...form.field('pattern.week')}
          />
          <SelectField label="Day" options={numbered(WEEKDAY_NAMES)} {...form.field('pattern.weekday')} />
        </Columns>
      )}
    </>
  );
}
