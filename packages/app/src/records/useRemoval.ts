import type { Endpoint } from '@haulyard/core/contract/endpoint';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useAction } from '../api';
import { type MenuItem, toastError } from '../ui';

export interface Removable {
  id: string;
  archived: boolean;
}

export type RemovalApi = Record<'update' | 'remove', Endpoint>;

/** Menu items for the deletion rule: a record that history refers to can't be deleted, so archiving is offered. */
export function useRemoval(
  api: RemovalApi,
  onDeleted?: () => void,
): (record: Removable, name: string) => MenuItem[] {
  const update = useAction(api.update);
  const remove = useAction(api.remove, { onDone: onDeleted });
  return ({ id, archived }, name) => {
    const archive = (why?: string): void =>
      void update.run(
        { id, archived: true },
        {
          done: `${name} is archived`,
          confirm: why ? { title: `Archive ${name} instead?`, message: why, action: 'Archive' } : undefined,
        },
      );
    const restore = (): void => void update.run({ id, archived: false }, { done: `${name} is restored` });
    const destroy = (): void =>
      void remove.run(
        { id },
        {
          confirm: {
            title: `Delete ${name}?`,
            message: "This can't be undone.",
            action: 'Delete',
            danger: true,
          },
          done: `${name} is deleted`,
          onError: (error) =>
            error.code === 'inUse' && !archived ? archive(error.message) : toastError(error),
        },
      );
    return [
      archived
        ? { label: 'Restore', icon: ArchiveRestore, onPress: restore }
        : { label: 'Archive', icon: Archive, onPress: () => archive() },
      { label: 'Delete', icon: Trash, danger: true, onPress: destroy },
    ];
  };
}
