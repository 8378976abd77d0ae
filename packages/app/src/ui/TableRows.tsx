import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import type { Column, Sort } from './table-types';
import { asText, Text } from './Text';
import { makeStyles } from './ThemeProvider';
import { Touchable } from './Touchable';
import { webProps } from './web-props';

export const MIN_COLUMN_WIDTH = 88;

interface Cells<Item> {
  columns: Column<Item>[];
  inset: number;
  checkbox: ReactNode;
  /** Zero where rows have no actions. */
  actionsWidth: number;
}

function sized<Item>({ width, flex = 1, align }: Column<Item>): ViewStyle {
  return {
    ...(width ? { width } : { flex, minWidth: MIN_COLUMN_WIDTH }),
    justifyContent: align === 'right' ? 'flex-end' : 'flex-start',
  };
}

export function sortKeyOf<Item>(column: Column<Item>): string | undefined {
  return column.sortKey ?? (column.sortBy && column.title);
}

export function HeaderRow<Item>({
  columns,
  inset,
  checkbox,
  actionsWidth,
  sort,
  onSort,
}: Cells<Item> & { sort?: Sort; onSort: (sort: Sort) => void }): ReactNode {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, styles.header, { paddingHorizontal: inset }]}>
      {checkbox ? <View role="columnheader">{checkbox}</View> : null}
      {columns.map((column, index) => {
        const key = sortKeyOf(column);
        const active = key && sort?.key === key ? sort : undefined;
        const title = (
          <Text variant="caption" weight="medium" muted={!active} lines={1}>
            {column.title}
          </Text>
        );
        return (
          <View
            key={index}
            role="columnheader"
            {...webProps({ 'aria-sort': active && (active.descending ? 'descending' : 'ascending') })}
            style={[styles.cell, sized(column)]}
          >
            {key ? (
              <Touchable
                fade
                onPress={() => onSort({ key, descending: active?.descending === false })}
                style={styles.sorter}
              >
                {title}
                {active && <Icon icon={active.descending ? ArrowDown : ArrowUp} size={12} />}
              </Touchable>
            ) : (
              title
            )}
          </View>
        );
      })}
      {actionsWidth > 0 && <View role="columnheader" aria-label="Actions" style={{ width: actionsWidth }} />}
    </View>
  );
}

export function BodyRow<Item>({
  item,
  columns,
  inset,
  checkbox,
  actions,
  actionsWidth,
  marked,
  onPress,
}: Cells<Item> & { item: Item; actions: ReactNode; marked: boolean; onPress?: () => void }): ReactNode {
  const styles = useStyles();
  const style = [styles.row, styles.body, { paddingHorizontal: inset }, marked && styles.marked];
  const cells = (
    <>
      {checkbox ? <View role="cell">{checkbox}</View> : null}
      {columns.map((column, index) => (
        <View key={index} role="cell" style={[styles.cell, sized(column)]}>
          {asText(column.cell(item), {
            lines: 1,
            mono: column.mono,
            muted: column.muted,
            weight: index === 0 ? 'medium' : undefined,
          })}
        </View>
      ))}
      {actionsWidth > 0 && (
        <View role="cell" style={[styles.actions, { width: actionsWidth }]}>
          {actions}
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable role="row" onPress={onPress} style={style}>
      {cells}
    </Touchable>
  ) : (
    <View role="row" style={style}>
      {cells}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, wide }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderColor: colors.line },
  header: { minHeight: wide ? 32 : 44, backgroundColor: colors.raised },
  body: { minHeight: wide ? 36 : 44, borderTopWidth: 1 },
  marked: { backgroundColor: tones.blue.fill },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 8, paddingVertical: 2 },
  sorter: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 4, minHeight: wide ? 28 : 40 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 4 },
}));
