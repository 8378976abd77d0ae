import { z } from 'zod';
import { CalendarDate, ref, text } from '../contract/fields';
import { Choices } from './choices';
import { MAX_COLUMNS } from './kinds';

/** What a person has said about a file. All else is worked out from the file itself. */
export const ImportSettings = Choices.extend({
  sheet: z.string().max(200).optional(),
  /** False where the first row is already data. */
  hasHeadings: z.boolean().optional(),
  /** Replaces what was recognised. A null column leaves the field out. */
  columns: z
    .array(z.object({ field: text(40), column: z.int().min(0).max(MAX_COLUMNS).nullable() }))
    .max(50)
    .optional(),
  /** Where given, `columns` holds only for a file with just these headings. */
  forHeadings: z.string().max(20_000).optional(),
  /** The day on which opening balances stood. Today, unless given. */
  balanceDate: CalendarDate.optional(),
  /** Whose ticket list it is. Unless given, the facility at which most of its numbers are found. */
  facilityId: ref('facilities').optional(),
});
export type ImportSettings = z.infer<typeof ImportSettings>;
