import { howToReach } from '@haulyard/core/company/reach';
import { type OrderDetail, ordersApi } from '@haulyard/core/orders/api';
import { ENDED, NOT_STARTED, UNDER_WAY } from '@haulyard/core/orders/lifecycle';
import { jobName } from '@haulyard/core/orders/service';
import { WINDOW_NAMES } from '@haulyard/core/orders/window';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useState } from 'react';
import { useApi, useFormat, useMe, useToday } from '../api';
import { WorkInvoices } from '../billing/WorkInvoices';
import { urlOf, useParams } from '../navigation';
import { CancelDialog } from '../orders/CancelDialog';
import { ReportCard, TicketCard } from '../orders/ReportCards';
import { StatusBadge } from '../orders/StatusBadge';
import { Timeline } from '../orders/Timeline';
import { Banner, Button, Details, Page, QueryView, Row, Section, Stack, Text } from '../ui';
import { ChangeDialog } from './ChangeDialog';
import { PriceCard } from './OrderFields';
import { CallOffice } from './own-account';

export function MyOrderScreen(): ReactNode {
  const { id } = useParams<{ id: string }>();
  const query = useApi(ordersApi.get, { id });
  const shown = query.data;
  return (
    <Page
      title={`Order ${shown?.number ?? ''}`.trim()}
      badge={shown && <StatusBadge status={shown.status} />}
    >
      <QueryView query={query}>{(order) => <OrderBody order={order} />}</QueryView>
    </Page>
  );
}

function OrderBody({ order }: { order: OrderDetail }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const { site, results, ticket, status } = order;
  return (
    <>
      <Stack>
        <Text variant="title">{jobName(order)}</Text>
        <Actions order={order} />
      </Stack>
      <Details
        items={{
          When: `${format.day(order.requestedDate, today)} · ${WINDOW_NAMES[order.window]}`,
          Site: site.label,
          Address: site.address,
          Material: order.material,
          'PO number': order.poNumber,
          Notes: order.notes,
        }}
      />
      {status !== 'cancelled' && <PriceCard quote={order.quote} serviceType={order.serviceType} />}
      {results.length > 0 && (
        <Section title="From the driver">
          {results.map((report) => (
            <ReportCard key={report.id} report={report}>
              {report.awaitsTicket && <Text muted>The weight follows once the load is tipped.</Text>}
            </ReportCard>
          ))}
          {ticket && <TicketCard ticket={ticket} />}
        </Section>
      )}
      {ENDED.includes(status) && <WorkInvoices orderId={order.id} />}
      <Section title="Timeline">
        <Timeline order={order} />
      </Section>
    </>
  );
}

function Actions({ order }: { order: OrderDetail }): ReactNode {
  const { company } = useMe();
  const [dialog, setDialog] = useState<'change' | 'cancel'>();
  const close = (): void => setDialog(undefined);
  const { id, number, status } = order;
  const changeable = NOT_STARTED.includes(status);
  const underWay = UNDER_WAY.includes(status);
  return (
    <>
      <Row wrap>
        {underWay && <Button kind="main" icon={Navigation} title="Track the truck" to="/track" />}
        {changeable && <Button title="Change" onPress={() => setDialog('change')} />}
        <Button
          icon={MessageSquare}
          title="Message"
          to={urlOf('/messages', { orderId: id, number: String(number) })}
        />
        {changeable && <Button title="Cancel" onPress={() => setDialog('cancel')} />}
      </Row>
      {underWay && <Text muted>The truck has started. To change this order, {howToReach(company)}.</Text>}
      {status === 'failed' && (
        <Banner tone="amber" action={<CallOffice />}>
          To arrange another visit, {howToReach(company)}.
        </Banner>
      )}
      {dialog === 'change' && <ChangeDialog order={order} onClose={close} />}
      {dialog === 'cancel' && changeable && <CancelDialog order={order} onClose={close} />}
    </>
  );
}
