import type { ReactNode, Ref } from 'react';
import { View, type ViewInstance } from 'react-native';
import { makeStyles, RADIUS, Text, useTheme } from '../ui';
import { useSetting } from './setting';

const HEAD_WIDTH = 168;
const NARROWEST_CARD = 156;
const SCROLLBAR = 12;
export const CARD_GAP = 6;

/** Cards share a lane's width equally. On a phone each takes all of it. */
export function useCardWidth(): number | undefined {
  const room = useSetting().width - HEAD_WIDTH - SCROLLBAR - CARD_GAP;
  const columns = Math.max(1, Math.floor(room / (NARROWEST_CARD + CARD_GAP)));
  return useTheme().wide ? Math.floor(room / columns) - CARD_GAP : undefined;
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
