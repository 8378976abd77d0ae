import type { InputOf } from '@haulyard/core/contract/endpoint';
import type { ListName, LISTS } from '@haulyard/core/exports/api';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useMe, useToday } from '../api';
import { saveDownload } from '../files';
import { IconButton, toastError } from '../ui';

interface ExportButtonProps<Name extends ListName> {
  list: Name;
  /** What the screen asks of the list. */
  filter?: InputOf<(typeof LISTS)[Name]>;
}

/** Saves every row that fits a list's present filters, not only those that are loaded. */
export function ExportButton<Name extends ListName>({ list, filter }: ExportButtonProps<Name>): ReactNode {
  const today = useToday();
  const [saving, setSaving] = useState(false);
  if (useMe().user.role === 'customer') return null;

  async function save(): Promise<void> {
    setSaving(true);
    // It names every feature's contract, which no one screen should have to load.
    const { listExport } = await import('@haulyard/core/exports/api');
    await saveDownload(listExport<ListName>(list), filter ?? {}, `${list}-${today}.csv`);
  }
  return (
    <IconButton
      icon={Download}
      label="Export as CSV"
      loading={saving}
      onPress={() =>
        void save()
          .catch(toastError)
          .finally(() => setSaving(false))
      }
    />
  );
}
