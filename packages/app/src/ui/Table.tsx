import { type ReactNode, use, useMemo, useState } from 'react';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';
import { go, useCurrentPath } from '../navigation/go';
import { Button } from './Button';
import { Checkbox } from './Checkbox';
import { FrameContext } from './frame';
import { ListRow } from './ListRow';
import type { Column, Sort, TableProps } from './table-types';
import { BodyRow, HeaderRow, MIN_COLUMN_WIDTH, sortKeyOf } from './TableRows';
import { RADIUS } from './theme';
import { makeStyles, useTheme } from './ThemeProvider';

const ROOMY_FROM = 1280;
const collator = new Intl.Collator('en', { numeric: true });
const idOf = (item: unknown): string => (item as { id: string }).id;

function sorted<Item>(
  rows: readonly Item[],
  by: Column<Item>['sortBy'],
  descending?: boolean,
): readonly Item[] {
  if (!by) return rows;
  return [...rows].sort((first, second) => {
    const [a, b] = [by(first), by(second)];
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    const order =
      typeof a === 'number' && typeof b === 'number' ? a - b : collator.compare(String(a), String(b));
    return descending ? -order : order;
  });
}

export function Table<Item>(props: TableProps<Item>): ReactNode {
  const {
    label,
    keyOf = idOf,
    to,
    onRowPress,
    phone,
    actions,
    selected,
    onSelect,
    more,
    empty,
    fill,
  } = props;
  const styles = useStyles();
  const { wide, gutter, control } = useTheme();
  const { panel } = use(FrameContext);
  const currentPath = useCurrentPath();
  const [ownSort, setOwnSort] = useState<Sort | undefined>(props.sort);
  const sort = props.onSort ? props.sort : ownSort;
  const roomy = useWindowDimensions().width >= ROOMY_FROM;
  const columns = props.columns.filter((column) => !!column).filter(({ minor }) => roomy || !minor);
  const sortBy = sort && columns.find((column) => sortKeyOf(column) === sort.key)?.sortBy;
  const rows = sorted(props.rows, sortBy, sort?.descending);
  const ticked = useMemo(() => new Set(selected), [selected]);
  if (rows.length === 0 && empty) return empty;

  const twoLine = wide && !panel ? undefined : phone;
  const cells = {
    columns,
    inset: fill ? gutter - 8 : 4,
    actionsWidth: actions ? (props.actionsWidth ?? control) : 0,
  };

  const row = (item: Item, index: number): ReactNode => {
    const key = keyOf(item);
    const url = to?.(item);
    const marked = ticked.has(key) || url === currentPath;
    const onPress = onRowPress && ((): void => onRowPress(item));
    const checkbox = onSelect && (
      <Checkbox
        hideLabel
        label="Select row"
        value={ticked.has(key)}
        onChange={(on) => onSelect(on ? [...ticked, key] : [...ticked].filter((other) => other !== key))}
      />
    );
    if (!twoLine)
      return (
        <BodyRow
          key={key}
          {...cells}
          {...{ item, checkbox, marked }}
          actions={actions?.(item)}
          onPress={url ? () => go(url) : onPress}
        />
      );
    return (
      <View key={key} style={[styles.twoLine, index > 0 && styles.divided]}>
        {checkbox}
        <View style={styles.fill}>
          <ListRow
            {...twoLine(item)}
            to={url}
            onPress={onPress}
            actions={actions?.(item)}
            selected={marked}
          />
        </View>
      </View>
    );
  };

  const loadMore = more?.hasMore ? (
    <Button
      kind="quiet"
      title="Load more"
      loading={more.loadingMore}
      onPress={more.loadMore}
      style={styles.more}
    />
  ) : null;
  const body = fill ? (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <>{row(item, index)}</>}
      extraData={props}
      initialNumToRender={30}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onEndReached={more?.loadMore}
      contentContainerStyle={styles.end}
    />
  ) : (
    rows.map(row)
  );
  const frame = fill ? styles.fill : styles.outline;
  if (twoLine)
    return (
      <View role="group" aria-label={label} style={frame}>
        {body}
        {!fill && loadMore}
      </View>
    );

  const allTicked = rows.length > 0 && rows.every((item) => ticked.has(keyOf(item)));
  const tickAll = onSelect && (
    <Checkbox
      hideLabel
      label="Select all"
      value={allTicked}
      onChange={(on) => onSelect(on ? rows.map(keyOf) : [])}
    />
  );
  const minWidth = columns.reduce(
    (total, { width }) => total + (width ?? MIN_COLUMN_WIDTH),
    2 * cells.inset + cells.actionsWidth + (onSelect ? control : 0),
  );
  return (
    <View style={frame}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.across}>
        <View role="table" aria-label={label} style={{ flex: 1, width: minWidth, minWidth }}>
          <HeaderRow {...cells} checkbox={tickAll} sort={sort} onSort={props.onSort ?? setOwnSort} />
          {body}
        </View>
      </ScrollView>
      {!fill && loadMore}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  across: { flexGrow: 1 },
  outline: { borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS, overflow: 'hidden' },
  twoLine: { flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  end: { borderBottomWidth: 1, borderColor: colors.line },
  more: { borderRadius: 0, borderTopColor: colors.line },
}));
