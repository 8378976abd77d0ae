import { companyApi } from '@haulyard/core/company/api';
import type { Row } from '@haulyard/core/imports/row';
import { nameKey } from '@haulyard/core/imports/words';
import { updateCompany } from '../company/update-company';
import type { Work } from '../runtime/work';
import type { Step } from './plan';

type HaulRow = Pick<Row<'size' | 'material'>, 'refuse' | 'note'>;

/** The sizes and materials on offer. A file may add to them, if whoever imports it may change the company's settings. */
export class Offer {
  private lists: { sizes: number[]; materials: string[] };
  private hasGrown = false;

  constructor(private readonly work: Work) {
    this.lists = { sizes: work.company.sizes, materials: work.company.materials };
  }

  size(row: HaulRow, size: number): void {
    const { sizes } = this.lists;
    if (!sizes.includes(size)) this.grow(row, 'size', `${size} yd`, { sizes: [...sizes, size] });
  }

  /** As the company spells it. An empty one is the first on its list. */
  material(row: HaulRow, text: string): string {
    const { materials } = this.lists;
    const known = text ? materials.find((material) => nameKey(material) === nameKey(text)) : materials[0];
    if (!known) this.grow(row, 'material', text, { materials: [...materials, text] });
    return known ?? text;
  }

  steps(): Step[] {
    return this.hasGrown ? [() => updateCompany(this.work, this.lists)] : [];
  }

  private grow(
    row: HaulRow,
    field: 'size' | 'material',
    name: string,
    longer: Partial<Offer['lists']>,
  ): void {
    const unknown = `${name} isn't one of your ${field}s`;
    if (this.work.actor?.role === 'dispatcher')
      row.refuse(field, `${unknown}. An admin can add it in Settings.`);
    else if (companyApi.update.input.safeParse(longer).error)
      row.refuse(field, `${unknown}, and that list is full.`);
    else {
      row.note(field, `${unknown} yet, and is added.`);
      this.lists = { ...this.lists, ...longer };
      this.hasGrown = true;
    }
  }
}
