import { ApiError } from '@haulyard/core/contract/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { Empty } from './Empty';
import { useTheme } from './ThemeProvider';

export interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export function Loading(): ReactNode {
  return (
    <View style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32 }}>
      <ActivityIndicator aria-label="Loading" color={useTheme().colors.muted} />
    </View>
  );
}

/** Shows a query's data, or why there is none. Saved data outlasts a lost connection, but not a refusal. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const { data, error } = query;
  const status = error instanceof ApiError ? error.status : undefined;
  if (error && (status === 403 || status === 404))
    return <Empty icon={CircleAlert} title="Not available" message={error.message} />;
  if (data !== undefined) return children(data);
  if (!error) return <Loading />;
  return (
    <Empty
      icon={status === 0 ? CloudOff : CircleAlert}
      title={status === 0 ? "You're offline" : "Couldn't load this"}
      message={status === 0 ? 'This will load by itself once the server can be reached.' : error.message}
      action={<Button title="Try again" onPress={() => void query.refetch()} />}
    />
  );
}
