import type { Standing, StopResult } from '@haulyard/core/stops/report';
import type { Ticket } from '@haulyard/core/tickets/ticket';
import { WEIGHT_UNIT_NAMES } from '@haulyard/core/tickets/weight';
import type { ReactNode } from 'react';
import { useFormat, useMe } from '../api';
import { Photo } from '../files';
import { Badge, Card, Details, Row, Stack, Text } from '../ui';

const STANDINGS: Partial<Record<Standing, string>> = {
  held: 'Held for review',
  duplicate: 'Second report',
  dismissed: 'Dismissed',
};

const code = (text: string | null): ReactNode =>
  text && (
    <Text mono selectable>
      {text}
    </Text>
  );

function Heading({
  title,
  detail,
  children,
}: {
  title: string;
  detail: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Row>
      <Stack gap={0} grow>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" muted>
          {detail}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

interface ReportCardProps {
  report: StopResult;
  action?: ReactNode;
  children?: ReactNode;
}

/** One attempt at a stop, with its photos. */
export function ReportCard({ report, action, children }: ReportCardProps): ReactNode {
  const format = useFormat();
  const standing = STANDINGS[report.standing];
  const completed = report.outcome === 'completed';
  return (
    <Card padding={12}>
      <Heading
        title={completed ? 'Job done' : `Dry run: ${report.failReason}`}
        detail={[format.dateTime(report.completedAt), report.byName].filter(Boolean).join(' · ')}
      >
        {standing && <Badge label={standing} tone={report.standing === 'held' ? 'amber' : 'neutral'} />}
        {action}
      </Heading>
      <Details
        items={{
          'Container left': code(report.droppedCode),
          'Container taken': code(report.collectedCode),
          Material: report.material,
          Weight: standing && report.netTons && format.tons(report.netTons),
          Notes: report.notes,
        }}
      />
      {(report.photoIds.length > 0 || report.signatureId) && (
        <Row wrap>
          {report.photoIds.map((id, at) => (
            <Photo key={id} fileId={id} label={`Photo ${at + 1}`} />
          ))}
          {report.signatureId && <Photo fileId={report.signatureId} label="Signature" />}
        </Row>
      )}
      {children}
    </Card>
  );
}

export function TicketCard({ ticket, action }: { ticket: Ticket; action?: ReactNode }): ReactNode {
  const format = useFormat();
  const { tonUnit } = useMe().company;
  const asPrinted = (weight: string | null): string | null =>
    weight && `${format.number(weight, 4)} ${WEIGHT_UNIT_NAMES[ticket.unit]}`;
  return (
    <Card padding={12}>
      <Heading title="Scale ticket" detail={format.dateTime(ticket.tippedAt)}>
        {action}
      </Heading>
      <Details
        items={{
          'Net weight': (
            <Text weight="semibold">
              {format.tons(ticket.netTons)}
              {ticket.unit !== tonUnit && <Text muted> · {asPrinted(ticket.net)}</Text>}
            </Text>
          ),
          Gross: asPrinted(ticket.gross),
          Tare: asPrinted(ticket.tare),
          'Tipped as': ticket.material,
          'Disposal site': ticket.disposalSite,
          'Ticket number': code(ticket.number),
        }}
      />
      {ticket.photoId && <Photo fileId={ticket.photoId} label="Photo of the ticket" />}
    </Card>
  );
}
