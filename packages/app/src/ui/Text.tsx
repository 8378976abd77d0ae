import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { font, type TextVariant, type Tone, type Weight } from './theme';
import { makeStyles, useTheme } from './ThemeProvider';
import { webProps } from './web-props';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: Weight;
  muted?: boolean;
  tone?: Tone;
  /** For container, order, ticket and invoice numbers. */
  mono?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Cut off with an ellipsis after this many lines. */
  lines?: number;
  /** Marks it as a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  weight,
  muted,
  tone,
  mono,
  align,
  lines,
  level,
  style,
  ...rest
}: TextProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const face = weight ?? (variant === 'body' || variant === 'caption' ? 'regular' : 'semibold');
  return (
    <NativeText
      numberOfLines={lines}
      {...(level && { role: 'heading', ...webProps({ 'aria-level': level }) })}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        styles[mono ? (`${face}Mono` as const) : face],
        muted && styles.muted,
        tone && { color: tones[tone].text },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

/** Lets a slot take either plain text or a component. */
export function asText(content: ReactNode, props?: TextProps): ReactNode {
  return typeof content === 'string' || typeof content === 'number' ? (
    <Text {...props}>{content}</Text>
  ) : (
    content
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  base: { color: colors.text, fontVariant: ['tabular-nums'], flexShrink: 1 },
  muted: { color: colors.muted },
  ...type,
  regular: font('regular'),
  medium: font('medium'),
  semibold: font('semibold'),
  regularMono: font('regular', true),
  mediumMono: font('medium', true),
  semiboldMono: font('semibold', true),
}));
