import { type CSSProperties, type ReactNode, use, useId, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PickerProps } from './date-props';
import { Field } from './Field';
import { FormContext } from './Form';
import { useInputStyles } from './input-styles';

export function DatePicker({ mode, value, onChange, min, max, ...field }: PickerProps): ReactNode {
  const styles = useInputStyles();
  const form = use(FormContext);
  const input = useRef<HTMLInputElement>(null);
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field} input={input} noteId={noteId}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!field.error && styles.invalid,
          field.disabled && styles.disabled,
        ]}
      >
        <input
          ref={input}
          type={mode}
          aria-label={field.label}
          aria-invalid={!!field.error}
          aria-describedby={field.error || field.hint ? noteId : undefined}
          autoFocus={field.autoFocus}
          disabled={field.disabled}
          value={value ?? ''}
          min={min}
          max={max ?? (mode === 'date' ? '2199-12-31' : undefined)}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onKeyDown={(event) => event.key === 'Enter' && form?.submit()}
          style={{
            ...(StyleSheet.flatten(styles.input) as CSSProperties),
            flex: '1 1 auto',
            border: 0,
            background: 'none',
          }}
        />
      </View>
    </Field>
  );
}
