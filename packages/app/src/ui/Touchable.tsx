import type { ReactNode, Ref } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import { go } from '../navigation/go';
import { useTheme } from './ThemeProvider';
import { webProps } from './web-props';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'ref'> {
  onPress?: () => void;
  /** A URL in the app. In the browser this makes it a real link, which can open in a new tab. */
  to?: string;
  style?: StyleProp<ViewStyle>;
  /** Fade when pressed, for what has a colour of its own. */
  fade?: boolean;
  /** The background under the pointer, where the usual one would not show. */
  hover?: string;
  children?: ReactNode;
  ref?: Ref<ViewInstance>;
}

/** Anything that can be pressed, with its hover and pressed states. */
export function Touchable({ to, onPress, style, fade, hover, role, ...rest }: TouchableProps): ReactNode {
  const { colors, dark } = useTheme();
  const press = (event: GestureResponderEvent): void => {
    if (to) {
      const { metaKey, ctrlKey, shiftKey } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>;
      if (metaKey || ctrlKey || shiftKey) return;
      event?.preventDefault();
      go(to);
    }
    onPress?.();
  };
  return (
    <Pressable
      role={role ?? (to ? 'link' : 'button')}
      {...(to && webProps({ href: to }))}
      {...rest}
      onPress={press}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered &&
          (fade ? { opacity: 0.88 } : { backgroundColor: hover ?? (dark ? colors.raised : colors.ground) }),
        pressed && (fade ? { opacity: 0.7 } : { backgroundColor: colors.pressed }),
      ]}
    />
  );
}
