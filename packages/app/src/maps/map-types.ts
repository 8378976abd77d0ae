import type { Point } from '@haulyard/core/contract/fields';
import type { LonLat } from '@haulyard/core/maps/api';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Tone } from '../ui/theme';

export interface MapMarker {
  id: string;
  point: Point;
  kind: 'truck' | 'stop' | 'container' | 'yard' | 'facility';
  tone?: Tone;
  /** Up to four characters inside it: a stop's number, or "90%". */
  label?: string;
  /** A name under it, shown where there is room. */
  caption?: string;
  /** Degrees from north. */
  heading?: number | null;
  selected?: boolean;
}

export interface MapLine {
  id: string;
  path: readonly LonLat[];
  tone?: Tone;
  /** For a straight line that stands in for a road. */
  dashed?: boolean;
  faint?: boolean;
}

export interface MapViewProps {
  /** Names the map for screen readers. What it shows must also be on the page as text. */
  label?: string;
  markers?: readonly MapMarker[];
  lines?: readonly MapLine[];
  /** What to frame: by default every marker and line. It is framed once, and again whenever `fitKey` changes. */
  fit?: readonly Point[];
  fitKey?: string;
  /** Moves to this point whenever it changes. */
  focus?: Point | null;
  onMarkerPress?: (marker: MapMarker) => void;
  onMapPress?: (point: Point) => void;
  /** Without a height it fills its parent. */
  height?: number;
  style?: StyleProp<ViewStyle>;
}
