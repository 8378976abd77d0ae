import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../api/hooks';
import { CompanyLogo } from '../files/CompanyLogo';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { SIDEBAR_WIDTH } from '../ui/theme';
import { makeStyles, useTheme } from '../ui/ThemeProvider';
import { Touchable } from '../ui/Touchable';
import { webProps } from '../ui/web-props';
import { Count } from './Count';
import { Extras } from './Extras';
import { GROUPS } from './feature';
import { isTopLevel, type Listed, useSitemap } from './sitemap';

/** `page` is the URL of the page in view, under any side panel. */
export function Sidebar({ page }: { page: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { user, company } = useMe();
  const sitemap = useSitemap();
  const insets = useSafeAreaInsets();
  const current = sitemap.trail(page).findLast(({ screen }) => isTopLevel(screen))?.screen;
  // Drivers and customers have no groups: their sidebar is their tabs.
  const office = !!sitemap.find('/more');
  // Settings stays in view at the foot, however low the window.
  const settings = sitemap.listed.find(({ path }) => path === '/settings');
  const others = sitemap.listed.filter((screen) => screen !== settings);
  const groups = office
    ? GROUPS.map((title) => ({ title, screens: others.filter(({ entry }) => entry.place === title) }))
    : [{ title: '', screens: sitemap.tabs }];

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Row style={styles.brand}>
        <CompanyLogo />
        <Text weight="semibold" lines={2}>
          {company.name}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.groups}>
        <Extras slot="sidebar" />
        {groups
          .filter(({ screens }) => screens.length > 0)
          .map(({ title, screens }, index) => (
            <Stack key={title} gap={0}>
              {index > 0 && (
                <Text variant="caption" weight="medium" muted style={styles.title}>
                  {title}
                </Text>
              )}
              {screens.map((screen) => (
                <Item key={screen.path} screen={screen} active={screen === current} />
              ))}
            </Stack>
          ))}
      </ScrollView>
      {office && (
        <View style={styles.foot}>
          {settings && <Item screen={settings} active={settings === current} />}
          <Touchable to="/account" hover={colors.pressed} style={styles.item}>
            <Icon icon={CircleUser} />
            <Text weight="medium" lines={1} style={styles.label}>
              {user.name}
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  );
}

function Item({ screen: { path, entry }, active }: { screen: Listed; active: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      to={path}
      {...webProps({ 'aria-current': active ? 'page' : undefined })}
      hover={colors.pressed}
      style={[styles.item, active && styles.active]}
    >
      <Icon icon={entry.icon} color={active ? colors.text : colors.muted} />
      <Text weight="medium" muted={!active} lines={1} style={styles.label}>
        {entry.label}
      </Text>
      <Count entry={entry} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sidebar: {
    width: SIDEBAR_WIDTH,
    backgroundColor: colors.ground,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  brand: { minHeight: 52, paddingHorizontal: 14 },
  groups: { gap: 8, paddingHorizontal: 8, paddingBottom: 8 },
  title: { paddingHorizontal: 10, paddingVertical: 4 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: 6,
  },
  active: { backgroundColor: colors.pressed },
  label: { flex: 1 },
  foot: { paddingHorizontal: 8, paddingVertical: 6, borderTopWidth: 1, borderColor: colors.line },
}));
