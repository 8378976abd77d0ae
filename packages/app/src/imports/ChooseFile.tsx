import { importsApi } from '@haulyard/core/imports/api';
import { type ImportKind, MAX_IMPORT_BYTES, TOO_LARGE } from '@haulyard/core/imports/kinds';
import type { ReactNode } from 'react';
import { useAction } from '../api';
import { pickDocument } from '../files';
import { go } from '../navigation';
import { Button, type ButtonProps, toastError } from '../ui';

/** Uploads a file and opens its preview. */
export function ChooseFile({
  of: kind,
  replace,
  ...button
}: ButtonProps & { of: ImportKind; replace?: boolean }): ReactNode {
  const upload = useAction(importsApi.upload, { onDone: ({ id }) => go(`/import/${id}`, { replace }) });

  async function choose(): Promise<void> {
    const file = await pickDocument(['.csv', '.xlsx', '.tsv', '.txt']);
    if (!file) return;
    if (file.blob.size > MAX_IMPORT_BYTES) throw new Error(TOO_LARGE);
    await upload.run({ kind, fileName: file.name }, { body: file.blob });
  }
  return <Button {...button} loading={upload.pending} onPress={() => void choose().catch(toastError)} />;
}
