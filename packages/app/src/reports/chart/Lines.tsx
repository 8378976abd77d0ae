import { curveMonotoneX } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import { LineChart } from 'react-native-wagmi-charts';
import { useTheme } from '../../ui';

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

export const Lines = memo(function Lines({
  current,
  before,
  min,
  max,
  width,
  height,
}: LinesProps): ReactNode {
  const { colors, tones } = useTheme();
  const line = (values: (number | null)[], path: ReactNode): ReactNode => {
    const data = values.flatMap((value, timestamp) => (value === null ? [] : { timestamp, value }));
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
      {line(
        before,
        <LineChart.Path
          color={colors.fieldLine}
          width={1.5}
          showInactivePath={false}
          pathProps={{ ...still, strokeDasharray: '4 4' }}
        />,
      )}
      {line(
        current,
        <LineChart.Path color={tones.blue.text} width={2} showInactivePath={false} pathProps={still}>
          <LineChart.Gradient />
        </LineChart.Path>,
      )}
    </>
  );
});
