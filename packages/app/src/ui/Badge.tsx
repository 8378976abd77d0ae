import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme';
import { useTheme } from './ThemeProvider';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconType;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { tones } = useTheme();
  // The outer row keeps it from stretching in a column, and leaves its alignment in a row alone.
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.badge, { backgroundColor: tones[tone].fill }]}>
        {icon && <Icon icon={icon} tone={tone} size={12} />}
        <Text variant="caption" weight="medium" tone={tone} lines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: { gap: 4, paddingHorizontal: 6, paddingVertical: 2, borderRadius: 4 },
});
