import type { ReactNode, Ref } from 'react';
import { View, type ViewInstance } from 'react-native';
import { makeStyles, RADIUS, Text } from '../ui';

const HEAD_WIDTH = 168;
const NARROWEST_CARD = 143;
const SCROLLBAR = 12;
export const CARD_GAP = 6;

const MAP_SHARE = 0.36;

/** A wide board is a whole number of equal columns, of which the map takes the last few. */
export function widthsIn(boardWidth: number): { card: number; map: number } {
  const room = boardWidth - HEAD_WIDTH - SCROLLBAR - CARD_GAP;
  const columns = Math.max(1, Math.floor(room / (NARROWEST_CARD + CARD_GAP)));
  const column = Math.floor(room / columns);
  return { card: column - CARD_GAP, map: column * Math.max(2, Math.round(columns * MAP_SHARE)) };
}

interface BandProps {
  label: string;
  head: ReactNode;
  /** A card is being held over it. */
  targeted: boolean;
  /** Shown in place of cards. */
  note?: string | false;
  ref?: Ref<ViewInstance>;
  children: ReactNode;
}

/** One row of the board: a heading, with its cards beside it when wide and under it on a phone. */
export function Band({ label, head, targeted, note, ref, children }: BandProps): ReactNode {
  const styles = useStyles();
  return (
    <View ref={ref} role="group" aria-label={label} style={[styles.band, targeted && styles.targeted]}>
      <View style={styles.head}>{head}</View>
      <View style={styles.cards}>
        {children}
        {note ? (
          <View style={styles.note}>
            <Text variant="caption" muted>
              {note}
            </Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, wide, gutter }) => ({
  band: { flexDirection: wide ? 'row' : 'column', borderBottomWidth: 1, borderColor: colors.line },
  targeted: { backgroundColor: tones.blue.fill },
  head: wide
    ? { width: HEAD_WIDTH, paddingLeft: gutter, paddingRight: 8, paddingVertical: 8 }
    : { paddingLeft: gutter, paddingRight: 8 },
  cards: wide
    ? {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: CARD_GAP,
        paddingVertical: 8,
        paddingLeft: CARD_GAP,
      }
    : { gap: CARD_GAP, paddingHorizontal: 12, paddingBottom: 12 },
  note: {
    flexGrow: 1,
    minHeight: wide ? 32 : 44,
    marginRight: wide ? SCROLLBAR + CARD_GAP : 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldLine,
  },
}));
