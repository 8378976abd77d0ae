import { ROLE_NAMES } from '@haulyard/core/accounts/roles';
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
import { useCurrentPath } from './go';
import { isTopLevel, type Listed, useSitemap } from './sitemap';

export function Sidebar(): ReactNode {
  const styles = useStyles();
  const { user, company } = useMe();
  const sitemap = useSitemap();
  const insets = useSafeAreaInsets();
  const current = sitemap.trail(useCurrentPath()).findLast(({ screen }) => isTopLevel(screen))?.screen;
  // Drivers and customers have no groups: their sidebar is their tabs.
  const office = !!sitemap.find('/more');
  const groups = office
    ? GROUPS.map((title) => ({ title, screens: sitemap.listed.filter(({ entry }) => entry.place === title) }))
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
            <Stack key={title} gap={1}>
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
        <Touchable fade to="/account" style={styles.account}>
          <Icon icon={CircleUser} size={20} />
          <Stack gap={0} grow>
            <Text weight="medium" lines={1}>
              {user.name}
            </Text>
            <Text variant="caption" muted>
              {ROLE_NAMES[user.role]}
            </Text>
          </Stack>
        </Touchable>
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
  groups: { gap: 12, paddingHorizontal: 8, paddingBottom: 8 },
  title: { paddingHorizontal: 10, paddingVertical: 4 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 30,
    paddingHorizontal: 10,
    borderRadius: 6,
  },
  active: { backgroundColor: colors.pressed },
  label: { flex: 1 },
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
