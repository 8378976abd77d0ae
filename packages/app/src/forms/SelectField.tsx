import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import type { Option } from '../ui/option';
import { useTheme } from '../ui/ThemeProvider';
import type { FieldProps } from './Field';
import { Suggest, type SuggestProps } from './Suggest';

const MAX_SHOWN = 100;

interface ListProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  placeholder?: string;
  /** Leaves the searching to the caller, who answers with new `options`. */
  onSearch?: (text: string) => void;
  loading?: boolean;
  /** Adds a last row that makes a new record from what was typed. */
  onCreate?: (text: string) => void;
  /** That row's words, such as "New customer". */
  createLabel?: string;
}

export interface SelectFieldProps<Value> extends ListProps<Value> {
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** The value's label, for when it may not be among `options`. */
  valueLabel?: string;
}

function matching<Value>(options: readonly Option<Value>[], typed: string): Option<Value>[] {
  const text = typed.trim().toLowerCase();
  const words = text.split(/\s+/);
  const leads = ({ label }: Option<Value>): number => Number(label.toLowerCase().startsWith(text));
  return options
    .filter(({ label, detail }) =>
      words.every((word) => `${label} ${detail ?? ''}`.toLowerCase().includes(word)),
    )
    .sort((a, b) => leads(b) - leads(a));
}

/** The props of a Suggest that searches `options`. Its `value` is undefined until something is typed. */
function useChoices<Value>(
  { options, onSearch, onCreate, createLabel = 'Add', ...field }: ListProps<Value>,
  isChosen: (value: Value) => boolean,
  onPick: (option: Option<Value>) => void,
): SuggestProps {
  const { wide } = useTheme();
  const [typed, setTyped] = useState<string>();
  const text = typed?.trim() ?? '';
  const found = (onSearch || !text ? options : matching(options, text)).slice(
    0,
    text ? MAX_SHOWN : undefined,
  );
  const create = onCreate && {
    label: text ? `${createLabel} “${text}”` : createLabel,
    icon: Plus,
    onPick: () => onCreate(text),
  };
  const search = (next: string | undefined): void => {
    setTyped(next);
    onSearch?.(next ?? '');
  };
  // A short list on a phone needs no keyboard.
  const tapOnly = !wide && !onSearch && !onCreate && options.length <= 12;
  return {
    placeholder: onSearch ? 'Type to search' : 'Choose',
    ...field,
    value: typed,
    onChange: search,
    onClose: () => search(undefined),
    suggestions: [
      ...found.map((option) => ({
        label: option.label,
        detail: option.detail,
        chosen: isChosen(option.value),
        onPick: () => onPick(option),
      })),
      ...(create ? [create] : []),
    ],
    notice:
      found.length > 0
        ? undefined
        : field.loading
          ? 'Searching…'
          : text
            ? 'No matches'
            : 'Nothing to choose yet',
    suffix: (
      <View style={{ marginLeft: -24, pointerEvents: 'none' }}>
        <Icon icon={ChevronDown} size={16} />
      </View>
    ),
    input: {
      style: { paddingRight: 22 },
      ...(tapOnly && { inputMode: 'none', caretHidden: true, selectTextOnFocus: false }),
    },
  };
}

/** One of a list, which typing narrows. For "none", add an option whose value is null. */
export function SelectField<Value>({
  value,
  onChange,
  valueLabel,
  ...list
}: SelectFieldProps<Value>): ReactNode {
  const [picked, setPicked] = useState<Option<Value>>();
  const isChosen = (candidate: Value): boolean => (candidate ?? null) === (value ?? null);
  const choices = useChoices(list, isChosen, (option) => {
    setPicked(option);
    onChange(option.value);
  });
  const chosen = [...list.options, ...(picked ? [picked] : [])].find((option) => isChosen(option.value));
  return <Suggest pickOnTab {...choices} value={choices.value ?? chosen?.label ?? valueLabel} />;
}
