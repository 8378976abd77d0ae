import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { webProps } from '../../ui';
import type { KeyPress } from '../../ui/web-props';

interface CursorProps {
  label: string;
  count: number;
  width: number;
  index: number | null;
  describe: (index: number) => string;
  onMove: (index: number | null) => void;
}

const KEYS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, Home: -Infinity, End: Infinity };

/** Picks a point by mouse, finger, arrow keys or screen reader. The library's own cursor knows only the first two. */
export function Cursor({ label, count, width, index, describe, onMove }: CursorProps): ReactNode {
  const last = count - 1;
  const now = index ?? last;
  const moveTo = (wanted: number): void => onMove(Math.min(last, Math.max(0, Math.round(wanted))));
  const point = (x: number): void => moveTo((x / width) * last);
  const touch = ({ nativeEvent }: GestureResponderEvent): void => point(nativeEvent.locationX);
  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuetext={describe(now)}
      aria-valuenow={now}
      aria-valuemin={0}
      aria-valuemax={last}
      accessibilityActions={[{ name: 'decrement' }, { name: 'increment' }]}
      onAccessibilityAction={(action) =>
        moveTo(now + (action.nativeEvent.actionName === 'decrement' ? -1 : 1))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      onResponderTerminate={() => onMove(null)}
      {...webProps({
        onMouseMove: ({ nativeEvent }: { nativeEvent: MouseEvent }) => point(nativeEvent.offsetX),
        onMouseLeave: () => onMove(null),
        onBlur: () => onMove(null),
        onKeyDown(event: KeyPress) {
          if (!KEYS[event.key]) return;
          event.preventDefault();
          moveTo((index ?? count) + KEYS[event.key]!);
        },
      })}
      style={[StyleSheet.absoluteFill, webProps({ userSelect: 'none' })]}
    />
  );
}
