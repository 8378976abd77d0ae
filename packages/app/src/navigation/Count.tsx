import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/ThemeProvider';
import type { Entry } from './feature';

const useNoCount = (): undefined => undefined;

export function Count({ entry: { useCount = useNoCount } }: { entry: Entry }): ReactNode {
  return <CountPill count={useCount()} />;
}

export function CountPill({ count }: { count: number | undefined }): ReactNode {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View style={{ minWidth: 18, paddingHorizontal: 5, borderRadius: 9, backgroundColor: colors.main }}>
      <Text weight="semibold" align="center" style={{ color: colors.onMain, fontSize: 11, lineHeight: 18 }}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
