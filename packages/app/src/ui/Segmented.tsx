import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './option';
import { Text } from './Text';
import { RADIUS } from './theme';
import { makeStyles } from './ThemeProvider';
import { Touchable } from './Touchable';
import { type KeyPress, webProps } from './web-props';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** One of a few choices, all in view. It is one stop for Tab, and the arrow keys choose. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const chosen = options.findIndex((option) => option.value === value);
  const onKeyDownCapture = (event: KeyPress & { currentTarget: HTMLElement }): void => {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    const next = (Math.max(chosen, 0) + step + options.length) % options.length;
    onChange(options[next]!.value);
    (event.currentTarget.children[next] as HTMLElement).focus();
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group} {...webProps({ onKeyDownCapture })}>
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          fade
          role="radio"
          aria-checked={index === chosen}
          {...webProps({ tabIndex: index === Math.max(chosen, 0) ? 0 : -1 })}
          onPress={() => onChange(option.value)}
          style={[styles.segment, index === chosen && styles.chosen]}
        >
          <Text weight="medium" muted={index !== chosen} lines={1}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, control, dark }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: RADIUS,
    backgroundColor: dark ? colors.ground : tones.neutral.fill,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: control,
    paddingHorizontal: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: dark ? colors.pressed : colors.surface, borderColor: colors.fieldLine },
}));
