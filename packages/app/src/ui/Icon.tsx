import type Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from './theme';
import { useTheme } from './ThemeProvider';

/** The default export of `lucide-react-native/icons/NAME`. */
export type IconType = typeof Plus;

export interface IconProps {
  icon: IconType;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ icon: Glyph, size, tone, color }: IconProps): ReactNode {
  const { colors, tones, wide } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size ?? (wide ? 16 : 20)}
        strokeWidth={1.75}
        color={color ?? (tone ? tones[tone].text : colors.muted)}
      />
    </View>
  );
}
