import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { makeStyles, webProps } from '../ui';
import type { KeyPress } from '../ui/web-props';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -0.005,
  ArrowRight: 0.005,
  PageDown: -0.1,
  PageUp: 0.1,
  Home: -1,
  End: 1,
};
const SWIPE_STEP = 0.05;
const THUMB = 16;

export function Scrubber({ label, value, valueText, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const left = useRef(0);
  const set = (share: number): void => onChange(Math.min(1, Math.max(0, share)));
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    set((nativeEvent.pageX - left.current) / width);
  function onKeyDown(event: KeyPress): void {
    const step = KEY_STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    set(value + step);
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        set(value + (nativeEvent.actionName === 'increment' ? SWIPE_STEP : -SWIPE_STEP))
      }
      {...webProps({ onKeyDown })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        left.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
      }}
      onResponderMove={follow}
      style={styles.scrubber}
    >
      <View style={styles.track}>
        <View style={[styles.passed, { width: value * width }]} />
      </View>
      <View style={[styles.thumb, { left: value * width - THUMB / 2 }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, control }) => ({
  scrubber: {
    height: control,
    justifyContent: 'center',
    marginHorizontal: THUMB / 2,
    cursor: 'pointer',
    userSelect: 'none',
  },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.fieldLine, pointerEvents: 'none' },
  passed: { height: 4, borderRadius: 2, backgroundColor: colors.main },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: colors.main,
    pointerEvents: 'none',
  },
}));
