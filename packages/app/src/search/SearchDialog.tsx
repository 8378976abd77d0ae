import { type Hit, searchApi } from '@haulyard/core/search/api';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useId, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApi, useDebounced } from '../api';
import { TextField } from '../forms';
import { go } from '../navigation';
import { Button, makeStyles, Row, Stack, Text, useTheme, webProps } from '../ui';
import type { KeyPress } from '../ui/web-props';
import { HitRow } from './HitRow';

const HINT = 'Find a customer, address or phone, or an order, PO, container, ticket or invoice number.';

export function SearchDialog({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const insets = useSafeAreaInsets();
  const listId = useId();
  const [typed, setTyped] = useState('');
  const [moved, setMoved] = useState(0);
  // Enter may come before the answer does, and then opens the first hit for what was typed.
  const [entered, setEntered] = useState(false);
  const wanted = typed.trim().slice(0, 200);
  const q = useDebounced(wanted, 80);
  const { data, error, isPlaceholderData, isFetchedAfterMount } = useApi(searchApi.search, q ? { q } : null, {
    keepPrevious: true,
    persist: false,
  });
  const settled = q === wanted && !isPlaceholderData && isFetchedAfterMount;
  const hits = wanted && !error ? (data?.hits ?? []) : [];
  const active = Math.min(moved, hits.length - 1);

  const chosen = entered && settled ? hits[active]?.link : undefined;
  useEffect(() => {
    if (!chosen) return;
    onClose();
    go(chosen);
  }, [chosen, onClose]);

  function onKeyDownCapture(event: KeyPress): void {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (!step || hits.length === 0) return;
    event.preventDefault();
    setMoved((active + step + hits.length) % hits.length);
  }

  const idOf = (hit: Hit): string => `${listId}-${hits.indexOf(hit)}`;
  const notice = !wanted
    ? HINT
    : (error?.message ?? (settled ? `Nothing matches “${wanted}”.` : 'Searching…'));
  return (
    <Modal transparent statusBarTranslucent aria-label="Search" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.box, !wide && { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Row padding={wide ? 8 : 12}>
            <Stack grow>
              <TextField
                hideLabel
                autoFocus
                label="Search everything"
                placeholder="Search"
                icon={Search}
                value={typed}
                onChange={(text) => {
                  setTyped(text);
                  setMoved(0);
                  setEntered(false);
                }}
                onEnter={() => setEntered(true)}
                input={{
                  role: 'combobox',
                  'aria-expanded': hits.length > 0,
                  autoCorrect: false,
                  autoCapitalize: 'none',
                  ...webProps({
                    onKeyDownCapture,
                    'aria-controls': hits[active] && listId,
                    'aria-activedescendant': hits[active] && idOf(hits[active]),
                  }),
                }}
              />
            </Stack>
            {!wide && <Button kind="quiet" title="Cancel" onPress={onClose} />}
          </Row>
          {hits.length > 0 ? (
            <ScrollView
              id={listId}
              aria-label="Results"
              {...webProps({ role: 'listbox' })}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.hits}
            >
              {hits.map((hit, at) => (
                <HitRow key={at} id={idOf(hit)} hit={hit} active={wide && at === active} onPress={onClose} />
              ))}
            </ScrollView>
          ) : (
            <Text role="status" muted style={styles.notice}>
              {notice}
            </Text>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, shadow, wide }) => ({
  scrim: {
    flex: 1,
    backgroundColor: colors.scrim,
    ...(wide && { alignItems: 'center', paddingVertical: 96 }),
  },
  box: {
    backgroundColor: colors.surface,
    ...(wide
      ? {
          width: 620,
          flexShrink: 1,
          borderRadius: 14,
          borderWidth: 1,
          borderColor: colors.line,
          boxShadow: shadow,
        }
      : { flex: 1 }),
  },
  hits: { paddingHorizontal: 8, paddingBottom: 8 },
  notice: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16 },
}));
