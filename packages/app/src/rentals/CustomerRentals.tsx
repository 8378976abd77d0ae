import { count } from '@haulyard/core/company/format';
import { siteName } from '@haulyard/core/customers/site';
import { rentalsApi } from '@haulyard/core/rentals/api';
import type { ReactNode } from 'react';
import { usePages } from '../api';
import { dotted, PagedRows } from '../records/lists';
import { ListRow, Section } from '../ui';
import { RentalBadge } from './RentalBadge';

export function CustomerRentals({ customerId }: { customerId: string }): ReactNode {
  return (
    <Section title="Containers out">
      <PagedRows pages={usePages(rentalsApi.list, { customerId, limit: 10 })} empty="None at the moment.">
        {(rental) => (
          <ListRow
            key={rental.id}
            to={`/rentals/${rental.id}`}
            title={siteName(rental.site)}
            subtitle={dotted(`${rental.size} yd`, rental.containerCode, count(rental.daysOut ?? 0, 'day'))}
            trailing={<RentalBadge rental={rental} />}
          />
        )}
      </PagedRows>
    </Section>
  );
}
