import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

export interface LinkProps extends Omit<TextProps, 'onPress'> {
  /** A URL in the app. */
  to?: string;
  /** An address outside it: `https:`, `tel:` or `mailto:`. */
  href?: string;
  onPress?: () => void;
}

export function Link({ to, href, onPress, ...text }: LinkProps): ReactNode {
  const { colors, wide } = useTheme();
  return (
    <Touchable
      fade
      role={to || href ? 'link' : 'button'}
      to={to}
      onPress={href ? () => void Linking.openURL(href) : onPress}
      style={[styles.link, !wide && styles.thumb]}
    >
      <Text
        weight="medium"
        {...text}
        style={[styles.text, { textDecorationColor: colors.fieldLine }, text.style]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', flexShrink: 1, borderRadius: 4, outlineOffset: 1 },
  // A 44 px target that takes only the room of its text.
  thumb: { paddingVertical: 11, marginVertical: -11 },
  text: { textDecorationLine: 'underline' },
});
