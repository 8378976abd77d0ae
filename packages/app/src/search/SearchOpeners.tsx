import Search from 'lucide-react-native/icons/search';
import { type ReactNode, use, useEffect } from 'react';
import { createStore, useStore } from '../store';
import { Icon, IconButton, makeStyles, Spacer, Text, Touchable, useTheme, webProps } from '../ui';
import { FrameContext } from '../ui/frame';
import { SearchDialog } from './SearchDialog';
import { onSearchKey } from './shortcut';

const LABEL = 'Search everything';
const searching = createStore(false);
const open = (): void => searching.set(true);
const close = (): void => searching.set(false);

export function SearchHost(): ReactNode {
  useEffect(() => onSearchKey(open), []);
  return useStore(searching) && <SearchDialog onClose={close} />;
}

export function SidebarSearch(): ReactNode {
  const styles = useStyles();
  return (
    useTheme().wide && (
      <Touchable
        fade
        aria-label={LABEL}
        {...webProps({ 'aria-keyshortcuts': '/' })}
        onPress={open}
        style={styles.box}
      >
        <Icon icon={Search} />
        <Text muted>Search</Text>
        <Spacer />
        <Text aria-hidden variant="caption" mono muted style={styles.key}>
          /
        </Text>
      </Touchable>
    )
  );
}

/** On a phone, where a record's own header has no room to spare, it is on every tab. */
export function HeaderSearch(): ReactNode {
  return use(FrameContext).aboveTabs && <IconButton icon={Search} label={LABEL} onPress={open} />;
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 30,
    paddingLeft: 9,
    paddingRight: 6,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  key: { paddingHorizontal: 5, borderRadius: 4, backgroundColor: colors.ground },
}));
