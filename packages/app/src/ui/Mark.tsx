import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from './ThemeProvider';

/** A roll-off container seen from the side. */
export function Mark({ size = 24 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Rect width={32} height={32} rx={7} fill={colors.main} />
        <Path d="M4 10h24l-3.5 12h-17z" fill={colors.onMain} />
        <Path d="M11.5 13v6M16 13v6M20.5 13v6" stroke={colors.main} strokeWidth={1.6} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
