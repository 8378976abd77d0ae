import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { session } from '../api/session';
import { useTheme } from '../ui/ThemeProvider';
import { Extras } from './Extras';
import { currentPath, launch, navigateWithin, navigation, useCurrentPath } from './go';
import { stateOf, urlOfState } from './linking';
import { features } from './registry';
import { Scene } from './Scene';
import { Sidebar } from './Sidebar';
import { createSitemap, isBare, SitemapContext, TABS, useSitemap } from './sitemap';
import { Stack } from './Stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Navigator(): ReactNode {
  const { colors, dark, wide } = useTheme();
  const [{ sitemap, linking, initialState, signedIn }] = useState(prepare);
  const shown = sitemap.find(useCurrentPath())?.screen;
  const [page, setPage] = useState('/');
  useLayoutEffect(() => navigateWithin(sitemap), [sitemap]);
  useEffect(() => {
    launch.over = true;
    if (signedIn || sitemap.find(launch.wanted ?? '')) launch.wanted = undefined;
  }, [signedIn, sitemap]);

  const publishPath = (): void => {
    const state = navigation.getRootState();
    if (!state) return;
    currentPath.set(urlOfState(sitemap, state).split('?')[0]!);
    const index = state.routes.findLastIndex(({ name }) => !sitemap.named(name)?.panel);
    setPage(urlOfState(sitemap, { ...state, index }).split('?')[0]!);
  };
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <SitemapContext value={sitemap}>
      <NavigationContainer
        ref={navigation}
        linking={linking}
        initialState={initialState}
        theme={{ ...base, colors: { ...base.colors, background: colors.surface } }}
        documentTitle={{ enabled: false }}
        onReady={publishPath}
        onStateChange={publishPath}
      >
        <View style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.surface }}>
          {wide && signedIn && !(shown && isBare(shown)) && <Sidebar page={page} />}
          <View role="main" style={{ flex: 1 }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {sitemap.tabs.length > 0 && <Stack.Screen name={TABS} component={Tabs} />}
              {sitemap.screens.map(
                ({ path, entry }) => !entry?.tab && <Stack.Screen key={path} name={path} component={Scene} />,
              )}
            </Stack.Navigator>
          </View>
        </View>
        <Extras slot="root" />
      </NavigationContainer>
    </SitemapContext>
  );
}

function prepare() {
  const { me } = session.get();
  const sitemap = createSitemap(features, me);
  const linking: LinkingOptions<ParamListBase> = {
    prefixes: ['haulyard://'],
    getStateFromPath(path) {
      if (!me && !sitemap.find(path)) launch.wanted = path;
      return stateOf(sitemap, path);
    },
    getPathFromState: (state) => urlOfState(sitemap, state),
  };
  // After a sign-in or sign-out, the address bar still shows the last user's screen.
  const next = launch.wanted && sitemap.find(launch.wanted) ? launch.wanted : '/';
  return { sitemap, linking, signedIn: !!me, initialState: launch.over ? stateOf(sitemap, next) : undefined };
}

function Tabs(): ReactNode {
  const { tabs } = useSitemap();
  const { wide } = useTheme();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !wide && <TabBar current={state.routes[state.index]?.name} />}
    >
      {tabs.map(({ path }) => (
        <Tab.Screen key={path} name={path} component={Scene} />
      ))}
    </Tab.Navigator>
  );
}
