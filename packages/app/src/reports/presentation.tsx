import type { Format } from '@haulyard/core/company/format';
import type { SheetRow } from '@haulyard/core/reports/api';
import { type Field, FIELDS, headingOf, type Sheet } from '@haulyard/core/reports/sheets';
import { isNumeric, NOTHING, type Unit, written } from '@haulyard/core/reports/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../api';
import { type Column, Row, Stack, Text, useTheme } from '../ui';
import type { TableProps } from '../ui/table-types';
import type { TextProps } from '../ui/Text';

const SIZES: Partial<Record<Field, Pick<Column<SheetRow>, 'width' | 'flex'>>> = {
  date: { width: 104 },
  from: { width: 104 },
  to: { width: 104 },
  number: { width: 80 },
  ticket: { width: 88 },
  size: { width: 72 },
  loads: { width: 72 },
  owned: { width: 72 },
  daysOut: { width: 84 },
  idleDays: { width: 84 },
  onTime: { width: 84 },
  tipping: { width: 104 },
  jobs: { width: 124 },
  site: { flex: 1.5 },
  source: { flex: 3 },
};
const ROOM_BESIDE_BAR: Partial<Record<Unit, number>> = { count: 44, percent: 48, tons: 80 };

type Layout = Pick<Sheet, 'fields' | 'of'> & Partial<Pick<Sheet, 'sort'>>;

const isNumber = (field: Field): boolean => isNumeric(FIELDS[field].unit);

/** How a sheet's rows are drawn: as columns where there is room, and otherwise on two lines. */
export function presentation(
  sheet: Layout,
  rows: SheetRow[],
  sortable: readonly Field[] = [],
): Pick<TableProps<SheetRow>, 'rows' | 'columns' | 'phone'> {
  const fields = sheet.fields.filter(
    (field) => field !== 'drafted' || rows.some(({ cells }) => cells.drafted),
  );
  const ranked = fields.find((field) => field === sheet.sort && isNumber(field));
  const rankOf = ({ cells }: SheetRow): number => Number(ranked && cells[ranked]) || 0;
  const full =
    ranked && FIELDS[ranked].unit === 'percent' ? 100 : Math.max(...rows.map(rankOf).map(Math.abs));
  const bar = (row: SheetRow): ReactNode => <Bar share={full && rankOf(row) / full} />;

  const column = (field: Field): Column<SheetRow> => ({
    title: headingOf(field, sheet),
    sortKey: sortable.includes(field) ? field : undefined,
    align: isNumber(field) ? 'right' : undefined,
    ...(field !== ranked && (SIZES[field] ?? (isNumber(field) && { width: sheet.of ? 108 : 88 }))),
    cell: (row) => (
      <>
        {field === ranked && bar(row)}
        <Cell
          {...{ row, field }}
          weight={field === 'name' || field === 'margin' ? 'medium' : undefined}
          style={
            field === ranked && { minWidth: ROOM_BESIDE_BAR[FIELDS[field].unit] ?? 92, textAlign: 'right' }
          }
        />
      </>
    ),
  });

  const title = (['name', 'customer', 'truck', 'material'] as const).find((field) => fields.includes(field))!;
  const main = ranked ?? (sheet.of ? fields[1]! : fields.at(-1)!);
  const others = fields.filter((field) => field !== title && field !== main);
  return {
    rows,
    columns: fields.map(column),
    phone: (row) => ({
      title: (
        <Row justify="space-between">
          <Cell row={row} field={title} weight="medium" />
          <Cell row={row} field={main} weight="medium" style={{ flexShrink: 0 }} />
        </Row>
      ),
      subtitle: (
        <Stack gap={0}>
          {ranked && <Row style={{ marginVertical: 6 }}>{bar(row)}</Row>}
          <Phrases row={row} sheet={sheet} fields={others.filter((field) => !isNumber(field))} />
          <Phrases row={row} sheet={sheet} fields={others.filter(isNumber)} />
        </Stack>
      ),
    }),
  };
}

function Cell({ row: { cells }, field, ...text }: TextProps & { row: SheetRow; field: Field }): ReactNode {
  const value = cells[field];
  const shown = written(value, FIELDS[field].unit, useFormat());
  const isLoss = typeof value === 'number' && value < 0;
  return (
    <Text
      lines={1}
      mono={FIELDS[field].unit === 'code'}
      muted={shown === NOTHING || field === 'source'}
      tone={isLoss ? 'red' : field === 'fate' && cells.tons === null ? 'amber' : undefined}
      {...text}
    >
      {shown}
    </Text>
  );
}

/** With no column heading above it, a number says what it is. A count of none goes unsaid, but a rate of none does not. */
function phraseOf({ cells }: SheetRow, field: Field, name: string, format: Format): string | undefined {
  const { unit } = FIELDS[field];
  const value = cells[field];
  if (!value && !(value === 0 && unit === 'percent')) return undefined;
  const shown = written(value, unit, format);
  if (unit === 'text' || unit === 'date') return shown;
  return (field === 'number' ? `#${shown}` : `${name} ${shown}`).replaceAll(' ', '\u00A0');
}

function Phrases({ row, sheet, fields }: { row: SheetRow; sheet: Layout; fields: Field[] }): ReactNode {
  const format = useFormat();
  const phrases = fields.flatMap((field) => phraseOf(row, field, headingOf(field, sheet), format) ?? []);
  return (
    phrases.length > 0 && (
      <Text variant="caption" muted>
        {phrases.join('\u00A0· ')}
      </Text>
    )
  );
}

function Bar({ share }: { share: number }): ReactNode {
  const { tones, wide } = useTheme();
  const shape = { height: 4, borderRadius: 2 };
  return (
    <View style={{ ...shape, flex: 1, marginLeft: wide ? 8 : 0, backgroundColor: tones.neutral.fill }}>
      <View
        style={{
          ...shape,
          width: `${Math.abs(share) * 100}%`,
          backgroundColor: tones[share < 0 ? 'red' : 'blue'].text,
        }}
      />
    </View>
  );
}
