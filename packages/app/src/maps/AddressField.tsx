import type { Place } from '@haulyard/core/company/company';
import type { ApiError } from '@haulyard/core/contract/errors';
import type { Point } from '@haulyard/core/contract/fields';
import { type GeocodeResult, mapsApi } from '@haulyard/core/maps/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useApi, useDebounced, useSession } from '../api';
import { type Draft, type FieldProps, Suggest, type Suggestion } from '../forms';
import { useInputStyles } from '../forms/input-styles';
import { Button, Dialog, Icon, IconButton, Text } from '../ui';
import { MapView } from './MapView';

export interface AddressFieldProps extends FieldProps {
  /** Until a suggestion is picked or a pin is dropped it has only `address`, which `Place` refuses. */
  value: Draft<Place> | null | undefined;
  onChange: (value: Draft<Place> | null) => void;
  /** Places on record, offered before the map's. */
  known?: Suggestion[];
  /** Where suggestions come from, for a page with no sign-in. */
  useSuggestions?: (query: string | null) => {
    data?: { results: GeocodeResult[] };
    error: ApiError | null;
    isFetching: boolean;
  };
}

const useGeocoder: NonNullable<AddressFieldProps['useSuggestions']> = (q) =>
  useApi(mapsApi.geocode, q ? { q } : null, { keepPrevious: true, persist: false });

const ROUGHLY: Record<GeocodeResult['precision'], string | undefined> = {
  address: undefined,
  street: 'The street only',
  place: 'The area only',
};

const pointOf = ({ center: [lon, lat] }: GeocodeResult): Point => ({ lat, lon });

export function AddressField({
  value,
  onChange,
  known = [],
  useSuggestions = useGeocoder,
  ...field
}: AddressFieldProps): ReactNode {
  const styles = useInputStyles();
  const [pinning, setPinning] = useState(false);
  const [rough, setRough] = useState(false);
  const address = value?.address ?? '';
  const point = value?.lat != null && value.lon != null ? { lat: value.lat, lon: value.lon } : undefined;
  const wanted = !point && address.trim().length > 1 ? address.trim().slice(0, 200) : null;
  const asked = useDebounced(wanted, 120);
  const { data, error, isFetching } = useSuggestions(asked);
  const loading = isFetching || asked !== wanted;
  const results = wanted ? (data?.results ?? []) : [];

  const suggestions = results.map((result) => ({
    label: result.label,
    detail: ROUGHLY[result.precision],
    icon: MapPin,
    onPick: () => {
      setRough(result.precision !== 'address');
      onChange({ address: result.label, ...pointOf(result) });
    },
  }));
  const dropPin = { label: 'Drop a pin on the map', icon: MapPinPlus, onPick: () => setPinning(true) };
  const nothing = loading
    ? 'Searching…'
    : error
      ? error.message
      : 'Not on the map. Check the spelling, or drop a pin.';
  return (
    <>
      <Suggest
        placeholder="Number and street"
        {...field}
        error={field.error && address && !point ? 'Pick a suggestion, or drop a pin on the map' : field.error}
        hint={point && rough ? "The map doesn't know this exact address. Check the pin." : field.hint}
        value={address}
        onChange={(text) => onChange(text ? { address: text } : null)}
        prefix={<Icon icon={MapPin} tone={point && 'green'} />}
        suffix={
          address && !field.disabled ? (
            <IconButton
              size="small"
              icon={MapPinPlus}
              label={point ? 'Check the pin' : 'Drop a pin'}
              onPress={() => setPinning(true)}
              style={styles.button}
            />
          ) : null
        }
        suggestions={wanted ? [...known, ...suggestions, dropPin] : known}
        notice={wanted && known.length + results.length === 0 ? nothing : undefined}
        loading={loading && known.length === 0}
        pickOnTab={known.length + results.length > 0}
      />
      {pinning && (
        <PinDialog
          address={address}
          start={point}
          near={results[0] && pointOf(results[0])}
          onClose={() => setPinning(false)}
          onPin={(pin) => {
            setPinning(false);
            setRough(false);
            onChange({ address, ...pin });
          }}
        />
      )}
    </>
  );
}

interface PinDialogProps {
  address: string;
  start?: Point;
  near?: Point;
  onPin: (point: Point) => void;
  onClose: () => void;
}

function PinDialog({ address, start, near, onPin, onClose }: PinDialogProps): ReactNode {
  const { height } = useWindowDimensions();
  const yard = useSession().me?.company.yard;
  const [pin, setPin] = useState(start);
  const centre = start ?? near ?? yard;
  return (
    <Dialog
      title="Drop a pin"
      width={720}
      cancel="Cancel"
      onClose={onClose}
      footer={<Button kind="main" title="Use this spot" disabled={!pin} onPress={() => pin && onPin(pin)} />}
    >
      <Text muted>Press the map where the truck should go. The address stays “{address}”.</Text>
      <MapView
        height={Math.min(460, height * 0.5)}
        fit={centre ? [centre] : []}
        markers={pin ? [{ id: 'pin', kind: 'stop', tone: 'blue', point: pin, selected: true }] : []}
        onMapPress={setPin}
      />
    </Dialog>
  );
}
