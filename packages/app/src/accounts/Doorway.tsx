import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../files/CompanyLogo';
import { makeStyles, Row, Stack, Text } from '../ui';
import { useDocumentTitle } from '../ui/document-title';

export interface DoorwayProps {
  title: string;
  lead?: string;
  /** Whose page it is, where that is a hauler and not the product. */
  brand?: { name: string; logoUri?: string };
  /** Links to the other ways in. */
  links?: ReactNode;
  children?: ReactNode;
}

/** The frame of the screens that come before sign-in. */
export function Doorway({ title, lead, brand, links, children }: DoorwayProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useDocumentTitle(useIsFocused() ? title : null);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.ground, { marginTop: top, marginBottom: bottom }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Stack gap={24} style={styles.column}>
          <Row gap={10}>
            <Logo uri={brand?.logoUri} size={brand?.logoUri ? 40 : 28} />
            <Text variant="heading">{brand?.name ?? 'Haulyard'}</Text>
          </Row>
          <Stack gap={20} style={styles.card}>
            <Stack gap={4}>
              <Text variant="title" level={1}>
                {title}
              </Text>
              {lead ? <Text muted>{lead}</Text> : null}
            </Stack>
            {children}
          </Stack>
          <Row wrap gap={24}>
            {links}
          </Row>
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, wide }) => ({
  ground: { flex: 1, backgroundColor: wide ? colors.ground : colors.surface },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: wide ? 'center' : 'flex-start',
    paddingHorizontal: 20,
    paddingVertical: 40,
  },
  column: { width: '100%', maxWidth: 420 },
  card: wide
    ? {
        padding: 28,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.surface,
      }
    : {},
}));
