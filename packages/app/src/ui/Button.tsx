import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { RADIUS } from './theme';
import { makeStyles, useTheme } from './ThemeProvider';
import { Touchable, type TouchableProps } from './Touchable';
import { webProps } from './web-props';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'fade'> {
  title?: string;
  icon?: IconType;
  /** One `main` to a screen. */
  kind?: 'main' | 'plain' | 'quiet' | 'danger';
  /** `driver` is 64 px and `gloved` 56 px. `small` is smaller only where there is a pointer. */
  size?: 'small' | 'regular' | 'gloved' | 'driver';
  loading?: boolean;
}

export function Button({
  title,
  icon,
  kind = 'plain',
  size = 'regular',
  loading,
  disabled,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const color = {
    main: colors.onMain,
    plain: colors.text,
    quiet: title ? colors.text : colors.muted,
    danger: tones.red.text,
  }[kind];
  const driver = size === 'driver';
  return (
    <Touchable
      {...rest}
      {...(!title && webProps({ title: rest['aria-label'] }))}
      fade={kind === 'main' || kind === 'danger'}
      disabled={disabled}
      aria-busy={loading}
      // While it loads it stays enabled, so that it keeps the keyboard's focus.
      onPress={loading ? undefined : onPress}
      style={[
        styles.base,
        styles[kind],
        styles[size],
        !title && styles.square,
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden size={16} color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} size={driver ? 24 : undefined} />
      )}
      {title ? (
        <Text
          variant={driver ? 'title' : 'body'}
          weight={driver ? 'semibold' : 'medium'}
          align="center"
          style={{ color }}
        >
          {title}
        </Text>
      ) : null}
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<ButtonProps, 'title'> {
  icon: IconType;
  label: string;
}

export function IconButton({ label, kind = 'quiet', ...rest }: IconButtonProps): ReactNode {
  return <Button kind={kind} aria-label={label} {...rest} />;
}

const useStyles = makeStyles(({ colors, tones, control, wide }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: wide ? 6 : 8,
    maxWidth: '100%',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  main: { backgroundColor: colors.main, outlineOffset: 1 },
  plain: { backgroundColor: colors.surface, borderColor: colors.fieldLine },
  quiet: {},
  danger: { backgroundColor: tones.red.fill },
  small: { minHeight: wide ? 26 : control, minWidth: wide ? 26 : control, paddingHorizontal: wide ? 8 : 12 },
  regular: { minHeight: control, minWidth: control, paddingHorizontal: wide ? 12 : 16 },
  gloved: { minHeight: 56, minWidth: 56, paddingHorizontal: 16 },
  driver: { minHeight: 64, minWidth: 64, paddingHorizontal: 20, gap: 10 },
  square: { paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
}));
