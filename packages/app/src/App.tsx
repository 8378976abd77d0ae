import { type ReactNode, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from './api/DataProvider';
import { restoreSession, useSession } from './api/session';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { Navigator } from './navigation/Navigator';
import { ConfirmHost } from './ui/Dialog';
import { ThemeProvider, useTheme } from './ui/ThemeProvider';
import { ToastHost } from './ui/toast';

export function App(): ReactNode {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <ErrorBoundary>
          <Root />
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

function Root(): ReactNode {
  const { restored, server, me } = useSession();
  const { dark } = useTheme();
  useEffect(() => void restoreSession(), []);
  if (!restored) return null;

  // Another user, role or server starts from nothing: no screen or cached row carries over.
  return (
    <DataProvider key={`${server} ${me?.user.id} ${me?.user.role}`}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <Navigator />
      <ToastHost />
      <ConfirmHost />
    </DataProvider>
  );
}
