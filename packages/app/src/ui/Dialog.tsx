import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useId } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from '../store';
import { leaveSafely, openQuestion } from './ask';
import { Button, IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { makeStyles, useTheme } from './ThemeProvider';
import { Toast } from './toast';
import { UnsavedScope } from './unsaved';
import { webProps } from './web-props';

export interface DialogProps {
  title: string;
  onClose: () => void;
  /** Buttons, the main one last. */
  footer?: ReactNode;
  /** Adds a Cancel button before them. */
  cancel?: string;
  /** Stays in view above the buttons. */
  notice?: ReactNode;
  width?: number;
  children?: ReactNode;
}

const openDialogs = createStore<string[]>([]);

/** Open for as long as it is rendered. On a phone it is a sheet. */
export function Dialog(props: DialogProps): ReactNode {
  const id = useId();
  useEffect(() => {
    openDialogs.set([...openDialogs.get(), id]);
    return () => openDialogs.set(openDialogs.get().filter((other) => other !== id));
  }, [id]);
  return (
    <UnsavedScope value={id}>
      <Sheet {...props} onClose={() => leaveSafely(id, props.onClose)} above={<ConfirmHost within={id} />} />
    </UnsavedScope>
  );
}

/** iOS presents a modal only from the one on top, so the question is drawn inside the last dialog opened. */
export function ConfirmHost({ within }: { within?: string }): ReactNode {
  const question = useStore(openQuestion);
  const top = useStore(openDialogs).at(-1);
  if (!question || top !== within) return null;
  const { title, message, action, cancel = 'Cancel', danger, answer } = question;
  const button = <Button title={action} kind={danger ? 'danger' : 'main'} onPress={() => answer(true)} />;
  return (
    <Sheet title={title} width={400} cancel={cancel} footer={button} onClose={() => answer(false)}>
      {message ? <Text muted>{message}</Text> : null}
    </Sheet>
  );
}

function Sheet({
  title,
  onClose,
  footer,
  cancel,
  notice,
  width = 480,
  above,
  children,
}: DialogProps & { above?: ReactNode }): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          style={[
            styles.sheet,
            wide ? { width } : { marginTop: insets.top + 24, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="heading" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            {...webProps({ tabIndex: footer ? undefined : 0 })}
            style={styles.scroller}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {notice ? <View style={styles.body}>{notice}</View> : null}
          {footer || cancel ? (
            <View style={styles.footer}>
              {cancel ? <Button title={cancel} onPress={onClose} /> : null}
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      {/* A phone's modal is a window of its own, which covers the app's toast. */}
      {Platform.OS !== 'web' && <Toast />}
      {above}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, gutter, shadow, wide }) => ({
  scrim: {
    flex: 1,
    backgroundColor: colors.scrim,
    alignItems: wide ? 'center' : 'stretch',
    justifyContent: wide ? 'center' : 'flex-end',
  },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    boxShadow: shadow,
    ...(wide
      ? { maxWidth: '94%', maxHeight: '90%', borderRadius: 12, borderWidth: 1, borderColor: colors.line }
      : { borderTopLeftRadius: 16, borderTopRightRadius: 16 }),
  },
  header: { paddingLeft: gutter, paddingRight: wide ? 12 : 4, paddingTop: wide ? 12 : 8, paddingBottom: 4 },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  body: { gap: 16, padding: gutter, paddingTop: 4 },
  footer: {
    flexDirection: wide ? 'row' : 'column-reverse',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
