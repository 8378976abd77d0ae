import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/ThemeProvider';
import type { Entry } from './feature';

const useNoCount = (): undefined => undefined;

export function Count({ entry: { useCount = useNoCount } }: { entry: Entry }): ReactNode {
  return <CountPill count={useCount()} />;
}

/** Says only that there is a count. The dots of several entries lie on one spot. */
export function CountDot({ entry: { label, useCount = useNoCount } }: { entry: Entry }): ReactNode {
  const backgroundColor = useTheme().colors.main;
  const count = useCount();
  if (!count) return null;
  const dot = { position: 'absolute', top: 4, left: 4, width: 10, height: 10, borderRadius: 5 } as const;
  return <View role="img" aria-label={`${count} in ${label}`} style={[dot, { backgroundColor }]} />;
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
