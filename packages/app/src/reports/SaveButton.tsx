import { type ReactNode, useTransition } from 'react';
import { Button, type ButtonProps } from '../ui';

/** Shows that it is busy until the file has been made. */
export function SaveButton({ save, ...button }: ButtonProps & { save: () => Promise<void> }): ReactNode {
  const [saving, start] = useTransition();
  return <Button {...button} loading={saving} onPress={() => start(save)} />;
}
