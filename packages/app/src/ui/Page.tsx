import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { useDocumentTitle } from './document-title';
import { FrameContext } from './frame';
import { Row } from './layout';
import { asText, Text } from './Text';
import { makeStyles, useTheme } from './ThemeProvider';
import { webProps } from './web-props';

export interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** Before the title, such as a logo. */
  leading?: ReactNode;
  /** Beside the title. */
  badge?: ReactNode;
  actions?: ReactNode;
  /** Search, filters or tabs, which stay put under the title. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The content fills the page edge to edge and scrolls itself: a table, a board or a map. */
  fill?: boolean;
  /** Keeps the content to a readable column: a form, or settings. */
  narrow?: boolean;
  children?: ReactNode;
}

export function Page({
  title,
  subtitle,
  leading,
  badge,
  actions,
  toolbar,
  footer,
  fill,
  narrow,
  children,
}: PageProps): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const { focused, panel, aboveTabs, onBack, onClose, accessory, banner } = use(FrameContext);
  const insets = useSafeAreaInsets();
  useDocumentTitle(focused ? title : null);

  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View {...(panel && { role: 'region', 'aria-label': 'Details' })} style={[styles.page, safeArea]}>
        <Row style={styles.header}>
          {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} style={styles.back} />}
          {leading}
          <View style={styles.titles}>
            <Row>
              <Text level={panel ? 2 : 1} variant={wide || onBack || leading ? 'heading' : 'title'} lines={1}>
                {title}
              </Text>
              {badge}
            </Row>
            {asText(subtitle || null, { variant: 'caption', muted: true, lines: 1 })}
          </View>
          {accessory}
          {actions}
          {onClose && <IconButton icon={X} label="Close" onPress={onClose} style={styles.close} />}
        </Row>
        {banner}
        {toolbar ? (
          <Row wrap style={styles.toolbar}>
            {toolbar}
          </Row>
        ) : null}
        {fill ? (
          <View style={styles.page}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            {...webProps({ tabIndex: 0 })}
            contentContainerStyle={[styles.content, narrow && styles.narrow]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, gutter, wide }) => ({
  page: { flex: 1, backgroundColor: colors.surface },
  header: {
    minHeight: wide ? 52 : 56,
    paddingVertical: 4,
    paddingHorizontal: gutter,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  back: { marginLeft: wide ? -8 : -12, marginRight: -4 },
  close: { marginRight: -8 },
  titles: { flex: 1, minWidth: 0 },
  toolbar: { paddingHorizontal: gutter, paddingVertical: 8, borderBottomWidth: 1, borderColor: colors.line },
  content: { flexGrow: 1, padding: gutter, paddingBottom: 32, gap: 24 },
  narrow: { width: '100%', maxWidth: 720, alignSelf: 'center', paddingTop: wide ? 32 : gutter },
  footer: {
    gap: 8,
    paddingHorizontal: gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
