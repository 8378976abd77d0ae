import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useRef, useState } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { go } from '../navigation/go';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { RADIUS } from './theme';
import { makeStyles, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { type KeyPress, webProps } from './web-props';

export interface MenuItem {
  label: string;
  icon?: IconType;
  danger?: boolean;
  disabled?: boolean;
  to?: string;
  onPress?: () => void;
}

export interface MenuProps extends Pick<ButtonProps, 'title' | 'icon' | 'kind' | 'size'> {
  /** Names the button when it has no title. */
  label?: string;
  /** False entries are left out, so that `canEdit && {...}` works. */
  items: readonly (MenuItem | false | null | undefined)[];
}

/** A button that opens a list of actions: beside it when wide, and as a sheet on a phone. */
export function Menu({
  label = 'More actions',
  items,
  title,
  icon = title ? undefined : Ellipsis,
  kind = title ? 'plain' : 'quiet',
  size,
}: MenuProps): ReactNode {
  const button = useRef<ViewInstance>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  const shown = items.filter((item) => !!item);
  if (shown.length === 0) return null;
  const open = (): void =>
    button.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  return (
    <>
      <Button
        ref={button}
        {...{ title, icon, kind, size }}
        aria-label={title ?? label}
        aria-expanded={!!anchor}
        {...webProps({ 'aria-haspopup': 'menu' })}
        onPress={open}
      />
      {anchor && (
        <MenuList label={title ?? label} anchor={anchor} items={shown} onClose={() => setAnchor(null)} />
      )}
    </>
  );
}

type Anchor = Record<'x' | 'y' | 'width' | 'height', number>;

function moveFocus(event: KeyPress & { target: HTMLElement; currentTarget: HTMLElement }): void {
  if (event.key !== 'ArrowDown' && event.key !== 'ArrowUp') return;
  event.preventDefault();
  const items = [
    ...event.currentTarget.querySelectorAll<HTMLElement>('[role=menuitem]:not([aria-disabled=true])'),
  ];
  items.at((items.indexOf(event.target) + (event.key === 'ArrowDown' ? 1 : -1)) % items.length)?.focus();
}

function MenuList({
  label,
  anchor,
  items,
  onClose,
}: {
  label: string;
  anchor: Anchor;
  items: MenuItem[];
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const below = screen.height - anchor.y - anchor.height;
  const place: ViewStyle = wide
    ? {
        ...(anchor.x < 320 ? { left: anchor.x } : { right: screen.width - anchor.x - anchor.width }),
        ...(below > Math.min(items.length * 32 + 24, anchor.y)
          ? { top: anchor.y + anchor.height + 4, maxHeight: below - 16 }
          : { bottom: screen.height - anchor.y + 4, maxHeight: anchor.y - 16 }),
      }
    : { left: 8, right: 8, bottom: insets.bottom + 8, maxHeight: '70%' };
  const choose = ({ to, onPress }: MenuItem): void => {
    onClose();
    const act = (): void => (to ? go(to) : onPress?.());
    // iOS drops a dialog or picker that opens while this modal is still closing.
    if (Platform.OS === 'ios') setTimeout(act, 100);
    else act();
  };
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, !wide && styles.scrim]}
        onPress={onClose}
      />
      <ScrollView
        role="menu"
        {...webProps({ onKeyDownCapture: moveFocus, tabIndex: -1 })}
        style={[styles.menu, place]}
        contentContainerStyle={styles.items}
      >
        {items.map((item, index) => (
          <Touchable
            key={index}
            role="menuitem"
            disabled={item.disabled}
            onPress={() => choose(item)}
            style={styles.item}
          >
            {item.icon && <Icon icon={item.icon} tone={item.danger ? 'red' : undefined} />}
            <Text tone={item.danger ? 'red' : undefined} muted={item.disabled} lines={1}>
              {item.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, shadow, wide }) => ({
  scrim: { backgroundColor: colors.scrim },
  menu: {
    position: 'absolute',
    minWidth: 184,
    maxWidth: wide ? 320 : undefined,
    borderRadius: wide ? RADIUS : 16,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  items: { padding: wide ? 4 : 8 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: wide ? 8 : 12,
    minHeight: wide ? 32 : 48,
    paddingHorizontal: wide ? 8 : 12,
    borderRadius: 6,
  },
}));
