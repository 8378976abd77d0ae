import { fleetMapApi, type MapTruck, type RouteLeg } from '@haulyard/core/fleet/map-api';
import Scan from 'lucide-react-native/icons/scan';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useApi, useMe } from '../api';
import { type MapMarker, MapView } from '../maps';
import { go, useParams, useSetParams } from '../navigation';
import { Button, Empty, makeStyles, Page, QueryView } from '../ui';
import { FleetList } from './FleetList';
import { containerMarkers, liveTruck, routeLines, routeMarkers, truckMarkers } from './markers';
import { StateFilter } from './StateFilter';
import { TruckPane } from './TruckPane';
import { usePositions } from './usePositions';

/** The first leg starts at the truck, so it is drawn again as the truck moves on. */
const REROUTE_MS = 10_000;
const NO_LEGS: RouteLeg[] = [];

export function FleetScreen(): ReactNode {
  const trucks = useApi(fleetMapApi.trucks, {});
  if (trucks.data?.length) return <Fleet listed={trucks.data} />;
  return (
    <Page title="Fleet">
      <QueryView query={trucks}>
        {() => (
          <Empty
            icon={Truck}
            title="No trucks — add a truck"
            message="A truck shows on the map once its driver starts a shift, or its tracker reports."
            action={<Button kind="main" title="Add truck" to="/trucks?add=1" />}
          />
        )}
      </QueryView>
    </Page>
  );
}

function Fleet({ listed }: { listed: MapTruck[] }): ReactNode {
  const styles = useStyles();
  const params = useParams();
  const setParams = useSetParams();
  const [refits, setRefits] = useState(0);
  const { positions, now, loaded } = usePositions();
  const { yard } = useMe().company;
  const containers = useApi(fleetMapApi.containers, {});

  const all = useMemo(
    () => listed.map((one) => liveTruck(one, positions.get(one.id), now)),
    [listed, positions, now],
  );
  const trucks = useMemo(
    () => all.filter(({ state }) => state === (params.state ?? state)),
    [all, params.state],
  );
  const truck = all.find(({ id }) => id === params.truck);
  const route = useApi(fleetMapApi.route, truck ? { truckId: truck.id } : null, {
    persist: false,
    refetchInterval: REROUTE_MS,
  });
  const legs = route.data ?? NO_LEGS;

  const lines = useMemo(() => routeLines(legs), [legs]);
  const places = useMemo((): MapMarker[] => {
    if (params.state) return [];
    const onSites = containerMarkers(containers.data ?? [], params.container);
    return yard ? [{ id: 'yard', kind: 'yard', point: yard }, ...onSites] : onSites;
  }, [containers.data, params.container, params.state, yard]);
  const markers = useMemo(
    () =>
      truck
        ? [...routeMarkers(legs), ...truckMarkers([truck], truck.id)]
        : [...places, ...truckMarkers(trucks)],
    [truck, legs, places, trucks],
  );

  function press({ id, kind }: MapMarker): void {
    if (kind === 'truck') setParams({ truck: id, container: undefined });
    else if (kind === 'container') go(`/containers/${id}`);
    else if (kind === 'stop') go(`/orders/${id}`);
  }

  return (
    <Page
      fill
      title="Fleet"
      actions={<Button icon={Scan} title="Fit map" onPress={() => setRefits(refits + 1)} />}
      toolbar={
        <StateFilter
          trucks={all}
          value={params.state}
          onChange={(state) => setParams({ state, truck: undefined, container: undefined, list: undefined })}
        />
      }
    >
      <View style={styles.split}>
        <View style={styles.pane}>
          {truck ? (
            <TruckPane
              truck={truck}
              route={route}
              now={now}
              onClose={() => setParams({ truck: undefined })}
            />
          ) : (
            <FleetList trucks={trucks} containers={containers} now={now} />
          )}
        </View>
        <MapView
          label="Map of the trucks and containers"
          markers={markers}
          lines={lines}
          fitKey={[truck?.id, params.state, loaded, (truck ? route : containers).isPending, refits].join()}
          focus={containers.data?.find(({ id }) => id === params.container)}
          onMarkerPress={press}
        />
      </View>
    </Page>
  );
}

const useStyles = makeStyles(({ colors, wide }) => ({
  split: { flex: 1, flexDirection: wide ? 'row' : 'column-reverse' },
  pane: {
    borderColor: colors.line,
    ...(wide ? { width: 340, borderRightWidth: 1 } : { flex: 1, borderTopWidth: 1 }),
  },
}));
