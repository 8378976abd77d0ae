import { create } from 'qrcode';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const QUIET_ZONE = 4;

/** Black on white in both themes, as scanners expect. */
export function QrCode({
  value,
  label,
  size = 176,
}: {
  value: string;
  label: string;
  size?: number;
}): ReactNode {
  const { side, path } = useMemo(() => {
    const { size: across, data } = create(value).modules;
    const square = (index: number): string =>
      `M${(index % across) + QUIET_ZONE} ${Math.floor(index / across) + QUIET_ZONE}h1v1h-1z`;
    return {
      side: across + 2 * QUIET_ZONE,
      path: Array.from(data, (dark, index) => (dark ? square(index) : '')).join(''),
    };
  }, [value]);
  return (
    <View role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={1} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
