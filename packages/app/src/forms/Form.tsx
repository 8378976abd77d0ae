import { createContext, type ReactNode, use, useEffect, useEffectEvent } from 'react';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { Dialog, type DialogProps } from '../ui/Dialog';
import { Stack } from '../ui/layout';
import { useTheme } from '../ui/ThemeProvider';
import { UnsavedScope, watchDraft } from '../ui/unsaved';
import type { FormControl } from './useForm';

export const FormContext = createContext<FormControl | null>(null);

export interface FormProps {
  form: FormControl;
  /** The title of the button at the end. Leave it out to put a SubmitButton elsewhere, such as a page's footer. */
  submit?: string;
  children?: ReactNode;
}

export function Form({ form, submit, children }: FormProps): ReactNode {
  const { wide } = useTheme();
  const scope = use(UnsavedScope);
  const hasUnsaved = useEffectEvent(form.hasUnsaved);
  useEffect(() => watchDraft({ scope, isDirty: () => hasUnsaved() }), [scope]);
  return (
    <FormContext value={form}>
      <Stack gap={16}>
        {children}
        {submit ? (
          <SubmitButton form={form} title={submit} style={wide && { alignSelf: 'flex-start' }} />
        ) : null}
      </Stack>
    </FormContext>
  );
}

/** The main button, under the reason why the last attempt failed. */
export function SubmitButton({ form, ...button }: { form: FormControl } & ButtonProps): ReactNode {
  return (
    <>
      <FormError form={form} />
      <Button kind="main" loading={form.submitting} onPress={form.submit} {...button} />
    </>
  );
}

export function FormError({ form }: { form: FormControl }): ReactNode {
  return form.error ? <Banner tone="red">{form.error}</Banner> : null;
}

export function FormDialog({
  form,
  submit,
  danger,
  footer,
  children,
  ...dialog
}: DialogProps & { form: FormControl; submit: string; danger?: boolean }): ReactNode {
  const button = (
    <Button
      kind={danger ? 'danger' : 'main'}
      title={submit}
      loading={form.submitting}
      onPress={form.submit}
    />
  );
  return (
    <Dialog
      cancel="Cancel"
      {...dialog}
      notice={form.error && <FormError form={form} />}
      footer={
        <>
          {footer}
          {button}
        </>
      }
    >
      <Form form={form}>{children}</Form>
    </Dialog>
  );
}
