import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../ui';

const [WIDTH, HEIGHT] = [88, 40];

/** A container from the side, drawn to hold `share` of what the largest does. */
export function ContainerSketch({ share, chosen }: { share: number; chosen: boolean }): ReactNode {
  const { colors } = useTheme();
  const scale = Math.sqrt(share);
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <G transform={`translate(${WIDTH * (1 - scale)} ${HEIGHT * (1 - scale)}) scale(${scale})`}>
        <Path
          d="M0 0h88v4h-2l-4 30H6L2 4H0zM12 36a4 4 0 1 1 0 .1zM68 36a4 4 0 1 1 0 .1z"
          fill={chosen ? colors.main : colors.fieldLine}
        />
        <Path d="M18 9v20M31 9v20M44 9v20M57 9v20M70 9v20" stroke={colors.surface} strokeWidth={2} />
      </G>
    </Svg>
  );
}
