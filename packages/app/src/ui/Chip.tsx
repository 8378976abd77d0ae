import type { ReactNode } from 'react';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme';
import { makeStyles, useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';
import { webProps } from './web-props';

export interface ChipProps {
  label: string;
  count?: number;
  /** Colours the count, while there is one. */
  tone?: Tone;
  icon?: IconType;
  selected?: boolean;
  onPress: () => void;
}

/** A filter that is on or off. */
export function Chip({ label, count, tone, icon, selected = false, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const inverse = selected && { color: colors.onMain };
  return (
    <Touchable
      fade={selected}
      {...webProps({ 'aria-pressed': selected })}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={14} {...inverse} />}
      <Text weight="medium" lines={1} style={inverse}>
        {label}
      </Text>
      {count !== undefined && (
        <Text weight="semibold" muted tone={count > 0 ? tone : undefined} style={inverse}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, control, wide }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: wide ? 28 : control,
    paddingHorizontal: wide ? 10 : 14,
    borderRadius: control / 2,
    borderWidth: 1,
    borderColor: colors.line,
  },
  selected: { backgroundColor: colors.main, borderColor: colors.main, outlineOffset: 1 },
}));
