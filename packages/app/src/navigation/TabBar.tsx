import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/ThemeProvider';
import { Touchable } from '../ui/Touchable';
import { webProps } from '../ui/web-props';
import { Count, CountDot } from './Count';
import { useSitemap } from './sitemap';

export function TabBar({ current }: { current?: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { tabs, listed } = useSitemap();
  const underMore = listed.filter(({ entry }) => entry.useCount && !entry.tab);
  return (
    <View role="navigation" aria-label="Main" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ path, entry }) => {
        const active = path === current;
        return (
          <Touchable
            key={path}
            fade
            to={path}
            accessibilityState={{ selected: active }}
            {...webProps({ 'aria-current': active ? 'page' : undefined, accessibilityState: undefined })}
            style={styles.tab}
          >
            <View style={[styles.pill, active && styles.active]}>
              <Icon icon={entry.icon} color={active ? colors.text : colors.muted} />
            </View>
            <Text
              weight={active ? 'semibold' : 'medium'}
              muted={!active}
              lines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {entry.label}
            </Text>
            <View style={styles.count}>
              <Count entry={entry} />
              {path === '/more' &&
                underMore.map((screen) => <CountDot key={screen.path} entry={screen.entry} />)}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: 14, paddingVertical: 4, borderRadius: 14 },
  active: { backgroundColor: tones.neutral.fill },
  label: { fontSize: 12, lineHeight: 16 },
  count: { position: 'absolute', top: 2, left: '50%', marginLeft: 6 },
}));
