import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, type RefObject, use, useId, useRef, useState } from 'react';
import {
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
  type ViewInstance,
} from 'react-native';
import { Button, IconButton } from '../ui/Button';
import { Icon, type IconType } from '../ui/Icon';
import { asText } from '../ui/Text';
import { useTheme } from '../ui/ThemeProvider';
import { webProps } from '../ui/web-props';
import { Field, type FieldProps } from './Field';
import { FormContext } from './Form';
import { useInputStyles } from './input-styles';

export interface TextFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (value: string) => void;
  placeholder?: string;
  /** Picks the keypad and turns off corrections. */
  kind?: 'email' | 'phone' | 'url' | 'code';
  multiline?: boolean;
  icon?: IconType;
  prefix?: ReactNode;
  suffix?: ReactNode;
  /** What Enter does. In a Form it saves. */
  onEnter?: () => void;
  /** Anything else for the TextInput. */
  input?: TextInputProps;
  inputRef?: RefObject<TextInputInstance | null>;
  boxRef?: Ref<ViewInstance>;
  below?: ReactNode;
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;
const KINDS: Record<NonNullable<TextFieldProps['kind']>, TextInputProps> = {
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  code: VERBATIM,
};

export function TextField({
  value,
  onChange,
  placeholder,
  kind,
  multiline,
  icon,
  prefix,
  suffix,
  onEnter,
  input,
  inputRef,
  boxRef,
  below,
  ...field
}: TextFieldProps): ReactNode {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const form = use(FormContext);
  const ownRef = useRef<TextInputInstance>(null);
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const { label, error, hint, disabled, autoFocus } = field;
  const ref = inputRef ?? ownRef;
  return (
    <Field {...field} input={ref} noteId={noteId}>
      <View
        ref={boxRef}
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
          !!error && focused && styles.invalidFocused,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} />}
        {asText(prefix, { muted: true, style: { flexShrink: 0 } })}
        <TextInput
          ref={ref}
          aria-label={label}
          {...webProps({ 'aria-invalid': !!error, 'aria-describedby': error || hint ? noteId : undefined })}
          value={value ?? ''}
          onChangeText={onChange}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          autoComplete="off"
          autoFocus={autoFocus}
          readOnly={disabled}
          multiline={multiline}
          submitBehavior={multiline ? 'newline' : 'submit'}
          onSubmitEditing={multiline ? undefined : () => (onEnter ?? form?.submit)?.()}
          {...(kind && KINDS[kind])}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input?.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input?.onBlur?.(event);
          }}
          style={[styles.input, kind === 'code' && styles.mono, multiline && styles.multiline, input?.style]}
        />
        {asText(suffix, { muted: true, style: { flexShrink: 0 } })}
      </View>
      {below}
    </Field>
  );
}

export function PasswordField({ isNew, ...field }: TextFieldProps & { isNew?: boolean }): ReactNode {
  const styles = useInputStyles();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...field}
      input={{
        ...VERBATIM,
        secureTextEntry: !shown,
        autoComplete: isNew ? 'new-password' : 'current-password',
      }}
      suffix={
        <Button
          kind="quiet"
          size="small"
          icon={shown ? EyeOff : Eye}
          aria-label={shown ? 'Hide what I type' : 'Show what I type'}
          onPress={() => setShown(!shown)}
          style={styles.button}
        />
      }
    />
  );
}

export function SearchField({
  label = 'Search',
  ...field
}: Omit<TextFieldProps, 'label'> & { label?: string }): ReactNode {
  const styles = useInputStyles();
  const { wide } = useTheme();
  return (
    <View style={!wide && { width: '100%' }}>
      <TextField
        hideLabel
        label={label}
        placeholder={label}
        icon={Search}
        width={wide ? 260 : undefined}
        suffix={
          field.value ? (
            <IconButton
              size="small"
              icon={X}
              label="Clear"
              onPress={() => field.onChange('')}
              style={styles.button}
            />
          ) : null
        }
        {...field}
        input={{ ...VERBATIM, role: 'searchbox', enterKeyHint: 'search', ...field.input }}
      />
    </View>
  );
}
