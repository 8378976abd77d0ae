import { CalendarDate } from '@haulyard/core/contract/fields';
import { facilitiesApi } from '@haulyard/core/facilities/api';
import type { Import } from '@haulyard/core/imports/api';
import { QUESTIONS } from '@haulyard/core/imports/choices';
import { placeOf, type Report } from '@haulyard/core/imports/report';
import type { ImportSettings } from '@haulyard/core/imports/settings';
import { type ReactNode, useState } from 'react';
import { useApi, useToday } from '../api';
import { ChoiceField, DateField, SelectField } from '../forms';
import { Banner, optionsOf, Stack } from '../ui';

export interface SettingsProps extends Pick<Import, 'kind' | 'settings'> {
  report: Report;
  onChange: (settings: ImportSettings) => void;
}

/** What the file itself does not say. */
export function Questions({ kind, report, settings, onChange }: SettingsProps): ReactNode {
  const today = useToday();
  const [balanceDate, setBalanceDate] = useState<string | null>(settings.balanceDate ?? today);
  const facilities = useApi(facilitiesApi.list, kind === 'tickets' ? {} : null).data;
  return (
    <>
      {report.questions.map(({ choice, answer, ...where }) => (
        <Stack key={choice}>
          {!answer && (
            <Banner tone="amber" title={placeOf(where)}>
              {where.message}
            </Banner>
          )}
          <ChoiceField
            label={QUESTIONS[choice].question}
            hint={answer ? `${placeOf(where)}: ${where.message}` : undefined}
            options={optionsOf<string>(QUESTIONS[choice].answers)}
            value={settings[choice] ?? answer}
            onChange={(value) => onChange({ [choice]: value })}
          />
        </Stack>
      ))}
      {report.columns.some(({ field }) => field.startsWith('balance')) && (
        <DateField
          label="Balances as of"
          hint="An opening balance can be paid. It isn't revenue, and isn't sent to QuickBooks."
          value={balanceDate}
          onChange={(date) => {
            setBalanceDate(date);
            if (date && CalendarDate.safeParse(date).success) onChange({ balanceDate: date });
          }}
        />
      )}
      {facilities && facilities.length > 1 && (
        <SelectField
          label="Whose list is it?"
          placeholder="The facility with most of these tickets"
          options={facilities.map(({ id, name }) => ({ value: id, label: name }))}
          value={settings.facilityId}
          onChange={(facilityId) => onChange({ facilityId })}
        />
      )}
    </>
  );
}
