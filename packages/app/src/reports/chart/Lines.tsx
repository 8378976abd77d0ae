import { area, curveMonotoneX } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';
import { useInks } from './inks';

interface LinesProps {
  current: (number | null)[];
  before: (number | null)[];
  min: number;
  max: number;
  width: number;
  height: number;
}

/** Room for the stroke above and below the plot. */
const GUTTER = 2;
/** The library keeps this much of its height for an axis of its own. */
const RESERVED = 40;

const pointsOf = (values: (number | null)[]): { timestamp: number; value: number }[] =>
  values.flatMap((value, timestamp) => (value === null ? [] : { timestamp, value }));

export const Lines = memo(function Lines({
  current,
  before,
  min,
  max,
  width,
  height,
}: LinesProps): ReactNode {
  const inks = useInks();
  const yOf = (value: number): number => ((max - value) / (max - min)) * height;
  // The library's own fill ignores zero, and a browser cuts it off at 300 px.
  const fill = area<{ timestamp: number; value: number }>()
    .x(({ timestamp }) => (timestamp / (current.length - 1 || 1)) * width)
    .y0(yOf(0))
    .y1(({ value }) => yOf(value))
    .curve(curveMonotoneX);
  const line = (values: (number | null)[], path: ReactNode): ReactNode => {
    const data = pointsOf(values);
    return (
      data.length > 1 && (
        <LineChart.Provider data={data} xDomain={[0, current.length - 1]} yRange={{ min, max }}>
          <LineChart
            absolute
            width={width}
            height={height + 2 * GUTTER + RESERVED}
            yGutter={GUTTER}
            shape={curveMonotoneX}
            style={{ top: -GUTTER, height: height + 2 * GUTTER, overflow: 'hidden' }}
          >
            {path}
          </LineChart>
        </LineChart.Provider>
      )
    );
  };
  // One figure's line has no meaningful way to turn into another's.
  const still = { isTransitionEnabled: false };
  return (
    <>
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        <Path d={fill(pointsOf(current)) ?? ''} fill={inks.current} fillOpacity={0.07} />
      </Svg>
      {line(
        before,
        <LineChart.Path
          color={inks.before}
          width={1.5}
          showInactivePath={false}
          pathProps={{ ...still, strokeDasharray: '4 4' }}
        />,
      )}
      {line(
        current,
        <LineChart.Path color={inks.current} width={2} showInactivePath={false} pathProps={still} />,
      )}
    </>
  );
});
