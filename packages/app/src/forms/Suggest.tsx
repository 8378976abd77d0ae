import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { Keyboard, Platform, View, type ViewInstance } from 'react-native';
import { Icon, type IconType } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/ThemeProvider';
import { Touchable } from '../ui/Touchable';
import { type KeyPress, webProps } from '../ui/web-props';
import { Dropdown } from './Dropdown';
import { TextField, type TextFieldProps } from './TextField';

export interface Suggestion {
  label: string;
  detail?: string;
  icon?: IconType;
  chosen?: boolean;
  onPick: () => void;
}

export interface SuggestProps extends TextFieldProps {
  suggestions: Suggestion[];
  /** Shown above the suggestions: "No matches", or "Searching…". */
  notice?: string;
  /** The suggestions are for older text, so Enter waits for new ones. */
  loading?: boolean;
  /** Tab takes the marked suggestion, once something has been typed. */
  pickOnTab?: boolean;
  onClose?: () => void;
}

/** A text field with a list under it, worked by arrows, Enter and Escape. */
export function Suggest({
  suggestions,
  notice,
  loading,
  pickOnTab,
  onClose,
  onChange,
  ...field
}: SuggestProps): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const id = useId();
  const box = useRef<ViewInstance>(null);
  const enterWaits = useRef(false);
  const [wanted, setWanted] = useState(false);
  const [moved, setMoved] = useState<number | null>(null);
  const open = wanted && !field.disabled && (suggestions.length > 0 || !!notice);
  const active = Math.max(
    0,
    Math.min(suggestions.length - 1, moved ?? suggestions.findIndex((one) => one.chosen)),
  );
  const activeId = open && suggestions[active] ? `${id}-${active}` : undefined;

  function close(): void {
    enterWaits.current = false;
    setWanted(false);
    setMoved(null);
    onClose?.();
  }

  function pick(suggestion: Suggestion | undefined): void {
    enterWaits.current = false;
    if (!suggestion) return;
    suggestion.onPick();
    close();
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }

  const answered = useEffectEvent(() => enterWaits.current && pick(suggestions[active]));
  useEffect(() => void (loading || answered()), [loading]);

  function onKeyDownCapture(event: KeyPress): void {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (step && open) setMoved((active + step + suggestions.length) % (suggestions.length || 1));
    else if (step) setWanted(true);
    else if (open && event.key === 'Enter' && loading) enterWaits.current = true;
    else if (open && event.key === 'Enter') pick(suggestions[active]);
    else if (open && event.key === 'Escape') close();
    else {
      if (open && event.key === 'Tab' && pickOnTab && !loading && moved !== null) pick(suggestions[active]);
      return;
    }
    event.preventDefault();
  }

  return (
    <TextField
      {...field}
      boxRef={box}
      onChange={(text) => {
        setWanted(true);
        setMoved(0);
        enterWaits.current = false;
        onChange(text);
      }}
      input={{
        role: 'combobox',
        'aria-expanded': open,
        autoCorrect: false,
        onBlur: close,
        // In a browser `selectTextOnFocus` acts a moment late, and would swallow the first keys of a quick typist.
        ...(Platform.OS === 'web'
          ? webProps({
              onFocus: ({ target }: { target: HTMLInputElement }) =>
                field.input?.selectTextOnFocus === false || target.select(),
            })
          : { selectTextOnFocus: true, onFocus: () => setWanted(true) }),
        ...(Platform.OS === 'web' && ({ onKeyDownCapture } as object)),
        ...webProps({
          onClick: () => setWanted(true),
          'aria-autocomplete': 'list',
          'aria-controls': open ? id : undefined,
          'aria-activedescendant': activeId,
        }),
        ...field.input,
      }}
      below={
        open && (
          <Dropdown id={id} anchor={box} activeId={activeId}>
            {notice ? (
              <View role="option" aria-disabled style={styles.row}>
                <Text muted>{notice}</Text>
              </View>
            ) : null}
            {suggestions.map((suggestion, index) => (
              <Touchable
                key={index}
                id={`${id}-${index}`}
                role="option"
                aria-selected={!!suggestion.chosen}
                {...webProps({ tabIndex: -1 })}
                onPress={() => pick(suggestion)}
                style={[styles.row, wide && index === active && styles.active]}
              >
                {suggestion.icon && <Icon icon={suggestion.icon} />}
                <View style={styles.texts}>
                  <Text lines={2}>{suggestion.label}</Text>
                  {suggestion.detail ? (
                    <Text variant="caption" muted lines={1}>
                      {suggestion.detail}
                    </Text>
                  ) : null}
                </View>
                {suggestion.chosen && <Icon icon={Check} />}
              </Touchable>
            ))}
          </Dropdown>
        )
      }
    />
  );
}

const useStyles = makeStyles(({ tones, control }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: control,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 6,
  },
  active: { backgroundColor: tones.neutral.fill },
  texts: { flex: 1 },
}));
