import { type ReactNode, type RefObject, use, useEffect } from 'react';
import { Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { FormContext } from './Form';

/** What every field takes. `form.field(name)` gives `name` and `error`, with `value` and `onChange`. */
export interface FieldProps {
  label: string;
  /** Keep the label for screen readers only: in a toolbar or a table. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  name?: string;
  error?: string;
  disabled?: boolean;
  autoFocus?: boolean;
  width?: number;
}

interface Parts {
  /** Takes the focus when this field stops a save. */
  input?: RefObject<{ focus(): void } | null>;
  /** The id of the hint or error, for `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** A control with its label, and its hint or error. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  name,
  error,
  width,
  input,
  noteId,
  children,
}: FieldProps & Parts): ReactNode {
  const register = use(FormContext)?.register;
  useEffect(
    () => (name ? register?.(name, () => input?.current?.focus()) : undefined),
    [register, name, input],
  );
  return (
    <Stack gap={4} style={{ width, maxWidth: '100%' }}>
      {!hideLabel && (
        <Text weight="medium">
          {label}
          {optional && <Text muted> (optional)</Text>}
        </Text>
      )}
      {children}
      {error ? (
        <Text id={noteId} role="alert" variant="caption" tone="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption" muted>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
