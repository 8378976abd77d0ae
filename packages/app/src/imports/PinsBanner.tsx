import { count } from '@haulyard/core/company/format';
import { importsApi } from '@haulyard/core/imports/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useApi } from '../api';
import { Banner, Button } from '../ui';

/** With `workOnly`, it shows only while containers or orders are held back. */
export function PinsBanner({ workOnly }: { workOnly?: boolean }): ReactNode {
  const { data } = useApi(importsApi.waitingSites, { limit: 1 });
  const waiting = workOnly ? data?.withWork : data?.total;
  if (!data || !waiting) return null;
  return (
    <Banner
      tone="amber"
      icon={MapPin}
      flush={workOnly}
      title={`${count(waiting, 'imported address needs', 'imported addresses need')} a pin`}
      action={<Button size="small" title="Drop pins" to="/import/pins" />}
    >
      {data.withWork > 0 ? 'The containers and orders there appear once it is dropped.' : undefined}
    </Banner>
  );
}
