import { type Figures, FIGURES } from '@haulyard/core/reports/figures';
import { changeOf, symbolOf, written } from '@haulyard/core/reports/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../api';
import { makeStyles, Text, Touchable, useTheme } from '../ui';
import type { Headline } from './views';

interface TilesProps {
  names: Headline[];
  current: Figures;
  before: Figures;
  chosen: Headline;
  onChoose: (figure: Headline) => void;
}

/** A view's figures, each with its change from the period before. The chosen one is charted beneath. */
export function Tiles({ names, current, before, chosen, onChoose }: TilesProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { wide } = useTheme();
  return (
    <View role="tablist" aria-label="Figures" style={styles.tiles}>
      {names.map((figure) => {
        const { name, unit } = FIGURES[figure];
        const value = written(current[figure], unit, format);
        const symbol = ` ${symbolOf(unit, format)}`;
        const selected = figure === chosen;
        return (
          <Touchable
            key={figure}
            role="tab"
            aria-selected={selected}
            onPress={() => onChoose(figure)}
            style={[styles.tile, selected && styles.chosen]}
          >
            <Text variant="caption" weight="medium" muted={!selected}>
              {name}
            </Text>
            <Text variant={wide ? 'figure' : 'title'} style={styles.value}>
              {value.replace(symbol, '')}
              {value.endsWith(symbol) && (
                <Text muted weight="medium" style={styles.symbol}>
                  {symbol}
                </Text>
              )}
            </Text>
            <Change figure={figure} change={changeOf(current[figure], before[figure], unit)} />
            {selected && <View style={styles.mark} />}
          </Touchable>
        );
      })}
    </View>
  );
}

function Change({ figure, change }: { figure: Headline; change: number | null }): ReactNode {
  const format = useFormat();
  const { unit, better } = FIGURES[figure];
  if (!change)
    return (
      <Text variant="caption" muted>
        {change === 0 ? 'No change' : 'No comparison'}
      </Text>
    );
  const isGood = change > 0 === (better === 'up');
  return (
    <Text variant="caption" weight="medium" muted={!better} tone={better && (isGood ? 'green' : 'red')}>
      {change > 0 ? '↑' : '↓'} {format.number(Math.abs(change), 1)}
      {unit === 'percent' ? ' points' : '%'}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, tones, wide, dark }) => ({
  // The last tile's edge slips under the card's own.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1 },
  tile: {
    flexGrow: 1,
    minWidth: wide ? '15%' : '50%',
    gap: 2,
    paddingHorizontal: wide ? 20 : 14,
    paddingVertical: wide ? 16 : 10,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: dark ? colors.ground : colors.raised,
  },
  chosen: { backgroundColor: colors.surface },
  value: { fontSize: wide ? 24 : 20, lineHeight: wide ? 32 : 26 },
  symbol: { letterSpacing: 0 },
  mark: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 2, backgroundColor: tones.blue.text },
}));
