import { byJob, type InvoiceLine, type Sums, sumsOf } from '@haulyard/core/billing/invoice';
import type { Format } from '@haulyard/core/company/format';
import type { ReactNode } from 'react';
import { dotted } from '../records/lists';
import { Link, List, Row, Stack, Text } from '../ui';

interface InvoiceLinesProps {
  invoice: Sums & { lines: InvoiceLine[] };
  format: Format;
  /** Each job's heading opens its order. */
  linked?: boolean;
}

export function InvoiceLines({ invoice, format, linked }: InvoiceLinesProps): ReactNode {
  return (
    <List>
      {byJob(invoice.lines).map(({ heading, lines }) => {
        const { orderId, serviceDate } = lines[0]!;
        const caption = dotted(format.date(serviceDate), heading);
        return (
          <Stack key={heading} padding={12} gap={8}>
            {linked && orderId ? (
              <Link variant="caption" muted to={`/orders/${orderId}`}>
                {caption}
              </Link>
            ) : (
              <Text variant="caption" weight="medium" muted>
                {caption}
              </Text>
            )}
            {lines.map((line) => (
              <Line key={line.id} line={line} format={format} />
            ))}
          </Stack>
        );
      })}
      <Stack padding={12} gap={6}>
        {sumsOf(invoice).map(({ label, amount, strong }) => (
          <Row key={label} role="group" aria-label={label} justify="space-between">
            <Text variant={strong ? 'heading' : 'body'} muted={!strong}>
              {label}
            </Text>
            <Text variant={strong ? 'heading' : 'body'}>{format.money(amount)}</Text>
          </Row>
        ))}
      </Stack>
    </List>
  );
}

function Line({ line, format: { money, number } }: { line: InvoiceLine; format: Format }): ReactNode {
  const { desc, qty, unitPrice, amount, credited } = line;
  const working = dotted(
    Number(qty) !== 1 && `${number(qty, 9)} × ${money(unitPrice)}`,
    credited > 0 && `${money(credited)} credited`,
  );
  return (
    <Row gap={16} align="flex-start">
      <Stack gap={0} grow>
        <Text>{desc}</Text>
        {working ? (
          <Text variant="caption" muted>
            {working}
          </Text>
        ) : null}
      </Stack>
      <Text>{money(amount)}</Text>
    </Row>
  );
}
