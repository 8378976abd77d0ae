import type { DriverTruck } from '@haulyard/core/driver/day';
import { PART_NAMES } from '@haulyard/core/inspections/inspection';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Banner } from '../ui';

/** What earlier inspections found that the office has yet to repair. `brief` names only the parts. */
export function OpenDefects({
  truck: { name, openDefects },
  brief,
}: {
  truck: DriverTruck;
  brief?: boolean;
}): ReactNode {
  if (openDefects.length === 0) return null;
  const safe = openDefects.every(({ safeToDrive }) => safeToDrive);
  const lines = new Set(
    openDefects.map(({ part, note }) => (brief ? PART_NAMES[part] : `${PART_NAMES[part]}: ${note}`)),
  );
  return (
    <Banner
      icon={Wrench}
      tone={safe ? 'amber' : 'red'}
      title={`${name} ${safe ? 'is waiting for a repair' : 'was reported unsafe to drive'}`}
    >
      {[...lines].join(brief ? '; ' : '\n')}
    </Banner>
  );
}
