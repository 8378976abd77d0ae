import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from './theme';
import { useTheme } from './ThemeProvider';

export interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone }: ProgressBarProps): ReactNode {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.line }}
    >
      <View
        style={{ width: `${percent}%`, height: 6, backgroundColor: tone ? tones[tone].text : colors.main }}
      />
    </View>
  );
}
