import { count } from '@haulyard/core/company/format';
import { type HeldReport, heldReportsApi } from '@haulyard/core/driver/api';
import { STATUS_NAMES } from '@haulyard/core/orders/lifecycle';
import { jobName } from '@haulyard/core/orders/service';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { useApi, useFormat } from '../api';
import { Photo } from '../files';
import { StatusBadge } from '../orders/StatusBadge';
import { Button, Card, Details, Empty, Link, Page, QueryView, Row, Text, useTheme } from '../ui';
import { HeldReportDecision } from './HeldReport';

export function HeldReportsScreen(): ReactNode {
  const query = useApi(heldReportsApi.list, {});
  return (
    <Page title="Held reports" subtitle="Nothing is billed until you decide">
      <QueryView query={query}>
        {(reports) =>
          reports.length === 0 ? (
            <Empty
              icon={FileClock}
              title="Nothing to settle"
              message="When a driver reports on a stop that you have already cancelled or moved, the report waits here."
            />
          ) : (
            reports.map((report) => <Held key={report.id} report={report} />)
          )
        }
      </QueryView>
    </Page>
  );
}

function Held({ report }: { report: HeldReport }): ReactNode {
  const format = useFormat();
  const { order, netTons, signatureId } = report;
  return (
    <Card>
      <Text variant="heading">
        {jobName(order)} · {order.customerName}
      </Text>
      <Details
        items={{
          Order: (
            <Row wrap>
              <Link to={`/orders/${order.id}`}>{`Order ${order.number}`}</Link>
              <StatusBadge status={order.status} />
              <Text>{order.truckName}</Text>
            </Row>
          ),
          Report: `${STATUS_NAMES[report.outcome]} by ${report.byName}`,
          When: format.dateTime(report.completedAt),
          Reason: report.failReason,
          Dropped: report.droppedCode,
          Collected: report.collectedCode,
          Weight: netTons && `${format.tons(netTons)} of ${report.material.toLowerCase()}`,
          Notes: report.notes,
        }}
      />
      <Row wrap>
        {report.photoIds.map((id) => (
          <Photo key={id} fileId={id} />
        ))}
        {signatureId && <Photo fileId={signatureId} label="Signature" />}
      </Row>
      <HeldReportDecision report={report} />
    </Card>
  );
}

/** In the sidebar only while there are some: another truck may be on its way to a job that is done. */
export function HeldReportsLink(): ReactNode {
  const { tones } = useTheme();
  const held = useApi(heldReportsApi.list, {}).data?.length;
  if (!held) return null;
  return (
    <Button
      kind="quiet"
      icon={FileClock}
      title={count(held, 'held report')}
      to="/held-reports"
      style={{ justifyContent: 'flex-start', backgroundColor: tones.amber.fill }}
    />
  );
}
