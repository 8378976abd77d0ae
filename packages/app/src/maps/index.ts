export { AddressField } from './AddressField';
export type { MapLine, MapMarker } from './map-types';
export { MapView } from './MapView';
