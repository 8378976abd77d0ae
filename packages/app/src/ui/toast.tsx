import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from '../store';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { RADIUS } from './theme';
import { makeStyles, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

export interface ToastOptions {
  action?: { label: string; onPress: () => void };
  error?: boolean;
}

const current = createStore<(ToastOptions & { message: string }) | null>(null);

/** Says briefly what just happened. The newest replaces the last, so Undo is always for the latest change. */
export function toast(message: string, options: ToastOptions = {}): void {
  current.set({ message, ...options });
}

export function toastError(error: unknown): void {
  toast(error instanceof Error ? error.message : 'Something went wrong. Try again.', { error: true });
}

export function ToastHost(): ReactNode {
  const shown = useStore(current);
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => current.set(null), shown.action || shown.error ? 9000 : 4000);
    return () => clearTimeout(timer);
  }, [shown]);
  return <Toast />;
}

export function Toast(): ReactNode {
  const styles = useStyles();
  const { colors, wide } = useTheme();
  const insets = useSafeAreaInsets();
  const shown = useStore(current);
  const act = (): void => {
    current.set(null);
    shown?.action?.onPress();
  };
  return (
    <Overlay>
      <View aria-live="polite" style={[styles.host, { bottom: insets.bottom + (wide ? 24 : 100) }]}>
        {shown && (
          <View role={shown.error ? 'alert' : 'status'} style={styles.toast}>
            {shown.error && <Icon icon={CircleAlert} color={colors.onMain} />}
            <Text style={styles.message}>{shown.message}</Text>
            {shown.action && (
              <Touchable fade onPress={act} style={styles.action}>
                <Text weight="semibold" style={styles.actionText}>
                  {shown.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, shadow, control }) => ({
  host: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.main,
    boxShadow: shadow,
    pointerEvents: 'box-none',
  },
  message: { color: colors.onMain, paddingVertical: 10, maxWidth: 520, pointerEvents: 'none' },
  action: { minHeight: control, justifyContent: 'center', paddingHorizontal: 6, pointerEvents: 'auto' },
  actionText: { color: colors.onMain, textDecorationLine: 'underline' },
}));
