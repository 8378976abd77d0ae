import { count } from '@haulyard/core/company/format';
import { siteName } from '@haulyard/core/customers/site';
import { SERVICE_NAMES } from '@haulyard/core/orders/service';
import { type Rental, rentalsApi } from '@haulyard/core/rentals/api';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat, useMe, usePages, useToday } from '../api';
import { ExportButton } from '../exports/ExportButton';
import { SearchField } from '../forms';
import { useParams, useSetParams } from '../navigation';
import { AddButton, dotted, SizeChips, useFlag, useSearch, useSizeFilter } from '../records/lists';
import { Empty, Page, QueryView, Spacer, Table, Tabs, useTheme } from '../ui';
import { BookButtons, BookDialog, type Booking } from './Booking';
import { ExistingRentalDialog } from './ExistingRentalDialog';
import { RentalBadge } from './RentalBadge';
import { useEarnings } from './useEarnings';

const VIEWS = [
  { value: 'active', label: 'Out', none: 'Nothing is out' },
  { value: 'overdue', label: 'Overdue', none: 'Nothing is overdue' },
  { value: 'booked', label: 'Booked', none: 'No deliveries are booked' },
  { value: 'ended', label: 'Ended', none: 'No rentals have ended' },
] as const;

export function RentalsScreen(): ReactNode {
  const { wide } = useTheme();
  const { numbersContainers } = useMe().company;
  const format = useFormat();
  const today = useToday();
  const params = useParams();
  const setParams = useSetParams();
  const [adding, setAdding] = useFlag('add');
  const [booking, setBooking] = useState<Booking>();
  const { value: view, none } = VIEWS.find(({ value }) => value === params.view) ?? VIEWS[0];
  const status = view === 'overdue' ? 'active' : view;
  const [q, search] = useSearch();
  const shown = { status, overdue: view === 'overdue', size: useSizeFilter(), q };
  const rentals = usePages(rentalsApi.list, shown, { persist: !q });
  const counts = useApi(rentalsApi.counts, {}).data;
  const earnings = useEarnings(rentals.data);

  const tabs = VIEWS.map((tab) => ({
    ...tab,
    count: tab.value === 'ended' ? undefined : counts?.[tab.value],
  }));
  const next = ({ openOrders: [order] }: Rental): string =>
    order ? `${SERVICE_NAMES[order.serviceType]}, ${format.day(order.requestedDate, today)}` : '';
  const earned = ({ id }: Rental): string => {
    const sums = earnings.get(id);
    return sums ? format.money(sums.billed + sums.unbilled) : '';
  };
  return (
    <Page
      fill
      title="Rentals"
      actions={
        <>
          <ExportButton list="rentals" filter={shown} />
          <AddButton title={wide ? 'Add one already out' : 'Already out'} />
        </>
      }
      toolbar={
        <>
          <Tabs
            label="Rentals"
            options={tabs}
            value={view}
            onChange={(chosen) => setParams({ view: chosen })}
          />
          {wide && <Spacer />}
          {wide && <SizeChips />}
          <SearchField label="Customer, site or container" {...search} />
        </>
      }
    >
      <QueryView query={rentals}>
        {(rows) => (
          <Table
            fill
            label="Rentals"
            rows={rows}
            more={rentals}
            to={({ id }) => `/rentals/${id}`}
            columns={[
              { title: 'Customer', flex: 3, cell: ({ customerName }) => customerName },
              { title: 'Site', flex: 4, muted: true, cell: ({ site }) => siteName(site) },
              { title: 'Size', width: 60, cell: ({ size }) => `${size} yd` },
              numbersContainers && {
                title: 'Container',
                minor: true,
                width: 84,
                mono: true,
                cell: ({ containerCode }) => containerCode,
              },
              { title: 'Days out', width: 72, align: 'right', cell: ({ daysOut }) => daysOut },
              status === 'ended'
                ? {
                    title: 'Picked up',
                    width: 124,
                    cell: ({ endedOn }) => endedOn && format.day(endedOn, today),
                  }
                : { title: 'Status', width: 124, cell: (rental) => <RentalBadge rental={rental} /> },
              status !== 'ended' && { title: 'Next', minor: true, flex: 3, muted: true, cell: next },
              { title: 'Earned', width: 96, align: 'right', cell: earned },
            ]}
            phone={(rental) => ({
              title: rental.customerName,
              subtitle: `${siteName(rental.site)}\n${dotted(`${rental.size} yd`, rental.daysOut !== null && count(rental.daysOut, 'day'), earned(rental))}`,
              trailing: <RentalBadge rental={rental} />,
            })}
            actionsWidth={132}
            actions={
              wide && status === 'active'
                ? (rental) => (
                    <BookButtons
                      size="small"
                      rental={rental}
                      services={['swap', 'pickup']}
                      onBook={setBooking}
                    />
                  )
                : undefined
            }
            empty={
              <Empty
                icon={CalendarClock}
                title={none}
                message="A rental runs from a delivery to its pickup. It is overdue once its included days are used and no pickup is booked."
              />
            }
          />
        )}
      </QueryView>
      {booking && <BookDialog {...booking} onClose={() => setBooking(undefined)} />}
      {adding && <ExistingRentalDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
