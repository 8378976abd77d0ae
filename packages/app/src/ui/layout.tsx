import { Children, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS } from './theme';
import { makeStyles, useTheme } from './ThemeProvider';

export interface BoxProps extends ViewProps {
  /** In pixels, in steps of 4. */
  gap?: number;
  padding?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Take the room that is left. */
  grow?: boolean;
}

export function Stack({
  gap = 12,
  padding,
  align,
  justify,
  wrap,
  grow,
  style,
  ...rest
}: BoxProps): ReactNode {
  const layout: ViewStyle = {
    gap,
    padding,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...rest} style={[layout, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({ gap = 8, align = 'center', style, ...rest }: BoxProps): ReactNode {
  return <Stack gap={gap} align={align} {...rest} style={[{ flexDirection: 'row' }, style]} />;
}

/** Equal columns that wrap once they would be narrower than `min`: fields side by side, or a row of figures. */
export function Columns({
  min = 160,
  gap = 12,
  children,
}: {
  min?: number;
  gap?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Row gap={gap} align="flex-start" wrap>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: min }}>{child}</View>,
      )}
    </Row>
  );
}

export function Spacer(): ReactNode {
  return <View style={{ flexGrow: 1 }} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}

export function Card({ padding = 16, style, ...rest }: BoxProps): ReactNode {
  return <Stack padding={padding} {...rest} style={[useStyles().card, style]} />;
}

/** Rows in one outline, with a hairline between them. */
export function List({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={typeof child === 'object' && 'key' in child ? child.key : index}
          style={index > 0 && styles.divided}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  divided: { borderTopWidth: 1, borderColor: colors.line },
}));
