import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  /** Keep the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  value: boolean | null | undefined;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox(props: ToggleProps): ReactNode {
  const styles = useStyles();
  const { colors, wide } = useTheme();
  return (
    <Toggle role="checkbox" {...props}>
      <View style={[styles.box, props.value && styles.on]}>
        {props.value && <Icon icon={Check} size={wide ? 12 : 16} color={colors.onMain} />}
      </View>
    </Toggle>
  );
}

export function Switch(props: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Toggle role="switch" {...props}>
      <View style={[styles.track, props.value && styles.on]}>
        <View style={[styles.knob, props.value && styles.knobOn]} />
      </View>
    </Toggle>
  );
}

function Toggle({
  role,
  label,
  hideLabel,
  hint,
  error,
  value,
  onChange,
  disabled,
  children,
}: ToggleProps & { role: 'checkbox' | 'switch'; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      fade
      role={role}
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.toggle, role === 'switch' && styles.reversed, disabled && styles.disabled]}
    >
      {children}
      {!hideLabel && (
        <View style={styles.texts}>
          <Text>{label}</Text>
          {hint ? (
            <Text variant="caption" muted>
              {hint}
            </Text>
          ) : null}
          {error ? (
            <Text variant="caption" tone="red">
              {error}
            </Text>
          ) : null}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, control, wide }) => {
  const size = wide ? 16 : 22;
  return {
    toggle: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 10,
      minHeight: control,
      minWidth: control,
      borderRadius: 4,
      outlineOffset: 1,
    },
    reversed: { flexDirection: 'row-reverse' },
    disabled: { opacity: 0.45 },
    texts: { flexGrow: 1, flexShrink: 1 },
    box: {
      width: size,
      height: size,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 4,
      borderWidth: 1,
      borderColor: colors.muted,
    },
    track: { width: size * 2 + 4, padding: 3, borderRadius: size, backgroundColor: colors.fieldLine },
    knob: { width: size, height: size, borderRadius: size, backgroundColor: colors.surface },
    knobOn: { alignSelf: 'flex-end' },
    on: { backgroundColor: colors.main, borderColor: colors.main },
  };
});
