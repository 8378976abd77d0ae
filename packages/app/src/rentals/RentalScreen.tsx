import { count } from '@haulyard/core/company/format';
import type { OutputOf } from '@haulyard/core/contract/endpoint';
import { SERVICE_NAMES, type ServiceType } from '@haulyard/core/orders/service';
import { quoteFrom } from '@haulyard/core/prices/prices';
import { allowanceText, rentText } from '@haulyard/core/prices/terms';
import { type Rental, rentalsApi } from '@haulyard/core/rentals/api';
import { type ReactNode, useState } from 'react';
import { useAction, useApi, useFormat } from '../api';
import { History } from '../audit/History';
import { WorkInvoices } from '../billing/WorkInvoices';
import { Checkbox, FormDialog, IntegerField, MoneyField, TextField } from '../forms';
import { goBack, useParams } from '../navigation';
import { dotted } from '../records/lists';
import { RecordPage } from '../records/RecordPage';
import { useEditForm } from '../records/useEditForm';
import { RecurringDialog } from '../recurring/RecurringDialog';
import { Button, Columns, Details, Link, List, ListRow, Menu, Page, Row, Section, Stat } from '../ui';
import { BookButtons, BookDialog, type Booking } from './Booking';
import { OrderRows } from './OrderRows';
import { RentalBadge } from './RentalBadge';
import { useEarnings } from './useEarnings';

type RentalDetail = OutputOf<typeof rentalsApi.get>;

const SERVICES: ServiceType[] = ['swap', 'dumpAndReturn', 'pickup'];

export function RentalScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  return (
    <RecordPage noun="Rental" query={useApi(rentalsApi.get, { id })}>
      {(rental) => <RentalPage rental={rental} />}
    </RecordPage>
  );
}

function RentalPage({ rental }: { rental: RentalDetail }): ReactNode {
  const { id, site, startedOn, endedOn, daysOut } = rental;
  const format = useFormat();
  const earned = useEarnings([rental]).get(id);
  const [dialog, setDialog] = useState<'terms' | 'repeat' | Booking>();
  const close = (): void => setDialog(undefined);
  const remove = useAction(rentalsApi.remove, {
    confirm: {
      title: 'Delete this rental?',
      message: 'Its container is recorded as back in the yard.',
      action: 'Delete',
      danger: true,
    },
    done: 'Rental deleted',
    onDone: goBack,
  });
  const open = rental.status === 'active' || rental.status === 'booked';
  const items = [
    { label: 'Make it recurring', onPress: () => setDialog('repeat') },
    rental.orders.length === 0 && { label: 'Delete', danger: true, onPress: () => void remove.run({ id }) },
  ];
  return (
    <Page
      title={`${rental.size} yd rental`}
      badge={<RentalBadge rental={rental} />}
      actions={
        open && (
          <>
            <Button title="Edit" onPress={() => setDialog('terms')} />
            <Menu items={items} />
          </>
        )
      }
      footer={
        open && (
          <Row>
            <BookButtons rental={rental} services={SERVICES} onBook={setDialog} style={{ flexGrow: 1 }} />
          </Row>
        )
      }
    >
      {daysOut !== null && (
        <Columns min={120}>
          <Stat label="On site" value={count(daysOut, 'day')} tone={rental.overdue ? 'red' : undefined} />
          {earned && (
            <Stat
              label="Earned before tax"
              value={format.money(earned.billed + earned.unbilled)}
              note={earned.unbilled ? `${format.money(earned.unbilled)} not yet invoiced` : undefined}
            />
          )}
        </Columns>
      )}
      <Details
        items={{
          Customer: <Link to={`/customers/${rental.customerId}`}>{rental.customerName}</Link>,
          Site: dotted(site.label, site.address),
          Container: rental.containerId && (
            <Link mono to={`/containers/${rental.containerId}`}>
              {rental.containerCode}
            </Link>
          ),
          Material: rental.material,
          Delivered: startedOn && format.date(startedOn),
          'Picked up': endedOn && format.date(endedOn),
          Rent: rentText(rental, format),
          'PO number': rental.poNumber,
        }}
      />
      <OrderRows orders={rental.orders} />
      <WorkInvoices rentalId={id} />
      <BookedPrices rental={rental} />
      <History recordId={id} />
      {dialog === 'terms' && <TermsDialog rental={rental} onClose={close} />}
      {dialog === 'repeat' && (
        <RecurringDialog customerId={rental.customerId} rental={rental} onClose={close} />
      )}
      {typeof dialog === 'object' && <BookDialog {...dialog} onClose={close} />}
    </Page>
  );
}

function BookedPrices({ rental: { prices, size, material } }: { rental: RentalDetail }): ReactNode {
  const format = useFormat();
  const rows = SERVICES.flatMap((serviceType) => {
    const haul = { serviceType, size, material };
    const quote = quoteFrom(prices, haul);
    return quote ? (
      <ListRow
        key={serviceType}
        title={SERVICE_NAMES[serviceType]}
        subtitle={allowanceText({ ...haul, ...quote }, format)}
        trailing={format.money(quote.price)}
      />
    ) : (
      []
    );
  });
  return (
    rows.length > 0 && (
      <Section title="Prices as booked">
        <List>{rows}</List>
      </Section>
    )
  );
}

function TermsDialog({ rental, onClose }: { rental: Rental; onClose: () => void }): ReactNode {
  const { id, version, includedDays, dailyRent, poNumber } = rental;
  const form = useEditForm(rentalsApi.update, {
    values: { id, version, includedDays, dailyRent, poNumber, reprice: false },
    done: 'Rental saved',
    onDone: onClose,
  });
  return (
    <FormDialog title="Edit the rental's terms" form={form} submit="Save" onClose={onClose}>
      {form.changedMeanwhile}
      <Columns>
        <IntegerField label="Days included" autoFocus suffix="days" {...form.field('includedDays')} />
        <MoneyField
          label="Each day after"
          hint="Days already billed keep their price"
          {...form.field('dailyRent')}
        />
      </Columns>
      <TextField
        label="PO number"
        optional
        kind="code"
        hint="For its next orders."
        {...form.field('poNumber')}
      />
      <Checkbox label="Use today's prices for its next orders" {...form.field('reprice')} />
    </FormDialog>
  );
}
