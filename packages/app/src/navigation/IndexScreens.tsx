import CircleUser from 'lucide-react-native/icons/circle-user';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useMe } from '../api/hooks';
import { Button, Empty, List, ListRow, Page, Stack, Text } from '../ui';
import { Count } from './Count';
import { Extras } from './Extras';
import { GROUPS, type Place } from './feature';
import { type Listed, useSitemap } from './sitemap';

function Entries({ screens }: { screens: Listed[] }): ReactNode {
  return (
    <List>
      {screens.map(({ path, entry }) => (
        <ListRow
          key={path}
          to={path}
          icon={entry.icon}
          title={entry.label}
          subtitle={entry.description}
          trailing={entry.useCount && <Count entry={entry} />}
        />
      ))}
    </List>
  );
}

export function MoreScreen(): ReactNode {
  const { user } = useMe();
  const others = useSitemap().listed.filter(({ entry }) => !entry.tab);
  return (
    <Page title="More" narrow>
      <Extras slot="sidebar" />
      {GROUPS.map((group) => {
        const screens = others.filter(({ entry }) => entry.place === group);
        return (
          screens.length > 0 && (
            <Stack key={group} gap={8}>
              <Text variant="caption" weight="medium" muted level={2}>
                {group}
              </Text>
              <Entries screens={screens} />
            </Stack>
          )
        );
      })}
      <List>
        <ListRow to="/account" icon={CircleUser} title="Your account" subtitle={user.email} />
      </List>
    </Page>
  );
}

function IndexPage({ place }: { place: Place }): ReactNode {
  return (
    <Page title={place} narrow>
      <Entries screens={useSitemap().listed.filter(({ entry }) => entry.place === place)} />
    </Page>
  );
}

export function SettingsScreen(): ReactNode {
  return <IndexPage place="Settings" />;
}

export function IntegrationsScreen(): ReactNode {
  return <IndexPage place="Integrations" />;
}

export function NotFoundScreen(): ReactNode {
  return (
    <Page title="Page not found">
      <Empty
        icon={MapPinOff}
        title="There's nothing at this address"
        message="The link may be mistyped, or meant for someone with another role."
        action={<Button title="Go to the start" to="/" />}
      />
    </Page>
  );
}
