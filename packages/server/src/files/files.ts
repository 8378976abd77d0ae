import { randomUUID } from 'node:crypto';
import type { Role } from '@haulyard/core/accounts/roles';
import type { Generated } from 'kysely';
import type { CompanyRecord, DefaultTimestamp } from '../database/columns';
import type { Services } from '../runtime/services';
import type { Work } from '../runtime/work';

export interface FileTables {
  files: CompanyRecord & {
    contentType: string;
    bytes: number;
    userId: string | null;
    orderId: string | null;
    customerId: string | null;
    sharedWith: Generated<Role[]>;
    staffOnly: Generated<boolean>;
    createdAt: DefaultTimestamp;
  };
}

/** Who may read a file besides the office and whoever stored it. */
export interface Readers {
  orderId?: string;
  customerId?: string;
  sharedWith?: Role[];
  /** With `orderId`: its drivers, but not its customer. */
  staffOnly?: boolean;
}

export function fileKey(companyId: string, id: string): string {
  return `${companyId}/${id.toLowerCase()}`;
}

/** A file never changes: storing under an id that is taken leaves the first one. */
export async function storeFile(
  work: Work,
  content: Buffer,
  file: Readers & { id?: string; contentType: string },
): Promise<string> {
  const id = file.id ?? randomUUID();
  const added = await work.db
    .insertInto('files')
    .values({ ...file, id, bytes: content.length, userId: work.actor?.id })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) await work.services.files.put(fileKey(work.company.id, id), content);
  return id;
}

export function readFile({ files }: Services, companyId: string, id: string): Promise<Buffer> {
  return files.get(fileKey(companyId, id));
}
