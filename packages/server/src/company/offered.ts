import { invalid } from '@haulyard/core/contract/errors';
import type { Work } from '../runtime/work';

export function checkSize({ company: { sizes } }: Work, size: number): void {
  if (sizes.includes(size)) return;
  throw invalid(
    'size',
    sizes.length > 0
      ? `Choose one of the sizes on offer: ${sizes.join(', ')} yd.`
      : 'Add your container sizes in Settings first.',
  );
}

export function checkMaterial({ company: { materials } }: Work, material: string): void {
  if (!materials.includes(material))
    throw invalid('material', `Choose one of these materials: ${materials.join(', ')}.`);
}
