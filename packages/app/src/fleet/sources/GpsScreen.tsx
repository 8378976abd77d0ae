import { GPS_KINDS } from '@haulyard/core/fleet/sources';
import { sourcesApi } from '@haulyard/core/fleet/sources-api';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { Card, Details, Page, QueryView, Section, Text } from '../../ui';
import { GpsDevices } from './GpsDevices';
import { Sources } from './Sources';
import { KEEP_COUNTING, PORT_CLOSED } from './words';

export function GpsScreen(): ReactNode {
  const listed = useApi(sourcesApi.list, {}, KEEP_COUNTING);
  return (
    <Page narrow title="GPS tracking">
      <QueryView query={listed}>
        {({ sources, trackerPort }) => (
          <>
            <Sources
              title="Tracking systems"
              invitation="Drivers' phones report during a shift with no set-up. If your trucks already have Samsara, Motive, Geotab, Traccar or another system, connect it here."
              kinds={GPS_KINDS}
              sources={sources}
            />
            <GpsDevices />
            <Section
              title="Haulyard trackers"
              description="Teltonika units that report straight to this server."
            >
              <Card>
                {trackerPort ? (
                  <Details
                    items={{
                      Server: trackerPort.host,
                      Port: String(trackerPort.port),
                      Protocol: 'TCP, Codec 8 or 8 Extended',
                    }}
                  />
                ) : (
                  <Text muted>{PORT_CLOSED}</Text>
                )}
              </Card>
            </Section>
          </>
        )}
      </QueryView>
    </Page>
  );
}
