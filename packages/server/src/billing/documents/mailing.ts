import { storeFile } from '../../files/files';
import type { Letter } from '../../mail/letter';
import type { Paper } from '../../pdf/paper';
import type { Work } from '../../runtime/work';

export const NO_EMAIL = 'This customer has no billing email.';

/** For jobs that make PDFs, so that a month end's thousands leave workers free for everything else. */
export const ONE_AT_A_TIME = { queue: 'billing mail' };

export async function attach(
  work: Work,
  { body, contentType, filename }: Paper,
  id: string,
): Promise<Letter['attachments']> {
  return [{ filename, fileId: await storeFile(work, body, { id, contentType }) }];
}

/** A job is given its file's id beforehand, and so can tell that it has run before. */
export async function isAttached({ db }: Work, fileId: string): Promise<boolean> {
  return Boolean(await db.selectFrom('files').select('id').where('id', '=', fileId).executeTakeFirst());
}
