import { alertsApi, type ListedAlert } from '@haulyard/core/alerts/api';
import type { AlertKind } from '@haulyard/core/alerts/kinds';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction, useFormat } from '../api';
import { dotted } from '../records/lists';
import { BookedHaul } from '../sensors/BookedHaul';
import { OrderButtons } from '../sensors/OrderButtons';
import { Icon, IconButton, type IconType, ListRow, RADIUS, Text, type Tone, useTheme } from '../ui';

const LOOKS: Partial<Record<AlertKind, [IconType, Tone]>> = {
  readyForPickup: [Gauge, 'amber'],
  sensorOffline: [WifiOff, 'neutral'],
  lowBattery: [BatteryLow, 'neutral'],
  gpsRefused: [SatelliteDish, 'red'],
  vehicleDefect: [Wrench, 'red'],
  stopFailed: [CircleX, 'red'],
  newSite: [MapPin, 'blue'],
};

export function AlertRow({ alert, now }: { alert: ListedAlert; now: Date }): ReactNode {
  const { tones, wide } = useTheme();
  const format = useFormat();
  const dismiss = useAction(alertsApi.dismiss);
  const [icon, tone] = LOOKS[alert.kind] ?? [CircleAlert, 'amber'];
  return (
    <View role="group" aria-label={alert.title}>
      <ListRow
        to={alert.link}
        title={<Text weight="medium">{alert.title}</Text>}
        subtitle={
          <Text variant="caption" muted>
            {dotted(format.ago(alert.raisedAt, now), alert.detail)}
          </Text>
        }
        leading={
          <View style={{ padding: 8, borderRadius: RADIUS, backgroundColor: tones[tone].fill }}>
            <Icon icon={icon} tone={tone} size={16} />
          </View>
        }
        actions={
          !alert.resolvedAt && (
            <IconButton icon={X} label="Dismiss" onPress={() => void dismiss.run({ ids: [alert.id] })} />
          )
        }
      />
      {(alert.canOrder || alert.haul) && (
        <View style={{ paddingLeft: wide ? 56 : 60, paddingRight: 8, paddingTop: 2, paddingBottom: 12 }}>
          {alert.haul ? <BookedHaul haul={alert.haul} /> : <OrderButtons containerId={alert.subjectId} />}
        </View>
      )}
    </View>
  );
}
