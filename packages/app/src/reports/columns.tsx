import type { Format } from '@haulyard/core/company/format';
import type { SheetRow } from '@haulyard/core/reports/api';
import { type Field, FIELDS, headingOf, type Sheet } from '@haulyard/core/reports/sheets';
import { isNumeric, NOTHING, written } from '@haulyard/core/reports/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted } from '../records/lists';
import { type Column, Text, type Tone, useTheme } from '../ui';
import type { TableProps } from '../ui/table-types';

const WIDTHS: Partial<Record<Field, number>> = {
  date: 108,
  from: 108,
  to: 108,
  number: 84,
  ticket: 88,
  loads: 72,
  owned: 72,
  size: 72,
  daysOut: 84,
  idleDays: 92,
  onTime: 84,
  avoided: 160,
  jobs: 124,
};
const SHARES: Partial<Record<Field, number>> = {
  customer: 1.4,
  site: 2,
  source: 3,
  fate: 1.4,
  facility: 1.3,
  job: 1.3,
  result: 1.4,
};
const BAR_VALUE_WIDTH = 92;

type Layout = Pick<Sheet, 'fields' | 'of'> & Partial<Pick<Sheet, 'sort'>>;

/** How a sheet's rows are drawn: as columns where there is room, and otherwise on two lines. */
export function presentation(
  sheet: Layout,
  rows: SheetRow[],
  format: Format,
  sortable: readonly Field[] = [],
): Pick<TableProps<SheetRow>, 'rows' | 'columns' | 'phone'> {
  const fields = sheet.fields.filter(
    (field) => field !== 'drafted' || rows.some(({ cells }) => cells.drafted),
  );
  const numbers = fields.filter((field) => isNumeric(FIELDS[field].unit));
  const ranked = numbers.find((field) => field === sheet.sort);
  const largest = Math.max(...rows.map(({ cells }) => Math.abs(Number(ranked && cells[ranked]) || 0)));
  const text = ({ cells }: SheetRow, field: Field): string =>
    written(cells[field], FIELDS[field].unit, format);

  const column = (field: Field): Column<SheetRow> => {
    const cell = (row: SheetRow, width?: number): ReactNode => (
      <Text
        lines={1}
        weight={field === 'name' || field === 'margin' ? 'medium' : undefined}
        mono={FIELDS[field].unit === 'code'}
        muted={text(row, field) === NOTHING || field === 'source'}
        tone={toneOf(row, field)}
        style={width ? { minWidth: width, textAlign: 'right' } : undefined}
      >
        {text(row, field)}
      </Text>
    );
    const heading = { title: headingOf(field, sheet), sortKey: sortable.includes(field) ? field : undefined };
    if (!numbers.includes(field)) return { ...heading, cell, width: WIDTHS[field], flex: SHARES[field] };
    if (field !== ranked) return { ...heading, cell, align: 'right', width: WIDTHS[field] ?? 112 };
    const full = FIELDS[field].unit === 'percent' ? 100 : largest;
    return {
      ...heading,
      align: 'right',
      cell: (row) => (
        <>
          <Bar share={Number(row.cells[field]) / full || 0} />
          {cell(
            row,
            FIELDS[field].unit === 'count' ? 44 : FIELDS[field].unit === 'percent' ? 48 : BAR_VALUE_WIDTH,
          )}
        </>
      ),
    };
  };

  const title = (['name', 'customer', 'truck', 'material'] as const).find((field) => fields.includes(field))!;
  const main =
    ranked ??
    (['margin', 'tons'] as const).find((field) => !sheet.of && fields.includes(field)) ??
    (sheet.of ? numbers[0]! : numbers.at(-1)!);
  const others = fields.filter(
    (field) => field !== title && field !== main && (sheet.of || !numbers.includes(field)),
  );
  return {
    rows,
    columns: fields.map(column),
    phone: (row) => ({
      title: text(row, title),
      subtitle: others.length > 0 && (
        <Text variant="caption" muted>
          {dotted(
            ...others
              .filter((field) => row.cells[field])
              .map((field) =>
                numbers.includes(field)
                  ? `${headingOf(field)} ${text(row, field)}`.replaceAll(' ', '\u00A0')
                  : text(row, field),
              ),
          )}
        </Text>
      ),
      trailing: (
        <Text weight="medium" tone={toneOf(row, main)}>
          {text(row, main)}
        </Text>
      ),
    }),
  };
}

function toneOf({ cells }: SheetRow, field: Field): Tone | undefined {
  const value = cells[field];
  if (field === 'fate' && cells.tons === null) return 'amber';
  return typeof value === 'number' && value < 0 ? 'red' : undefined;
}

function Bar({ share }: { share: number }): ReactNode {
  const { tones } = useTheme();
  const backgroundColor = tones[share < 0 ? 'red' : 'blue'].text;
  return (
    <View style={{ flex: 1, height: 6, marginLeft: 8, borderRadius: 3, backgroundColor: tones.neutral.fill }}>
      <View style={{ width: `${Math.abs(share) * 100}%`, height: 6, borderRadius: 3, backgroundColor }} />
    </View>
  );
}
