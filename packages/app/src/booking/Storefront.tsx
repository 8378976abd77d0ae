import type { PublicHauler } from '@haulyard/core/booking/api';
import { telUrl } from '@haulyard/core/company/reach';
import type { ReactNode } from 'react';
import { Doorway, type DoorwayProps } from '../accounts/Doorway';
import { useSession } from '../api';
import { Link } from '../ui';

/** The frame of the public booking pages, under the hauler's name and logo. */
export function Storefront({ hauler, ...page }: DoorwayProps & { hauler: PublicHauler }): ReactNode {
  const { server } = useSession();
  const { name, phone, logoPath } = hauler;
  return (
    <Doorway
      brand={{ name, logoUri: logoPath ? server + logoPath : undefined }}
      links={phone ? <Link href={telUrl(phone)}>Questions? Call {phone}</Link> : null}
      {...page}
    />
  );
}
