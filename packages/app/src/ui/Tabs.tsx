import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChoiceProps } from './option';
import { Text } from './Text';
import { RADIUS } from './theme';
import { makeStyles } from './ThemeProvider';
import { Touchable } from './Touchable';

/** Switches between the views of one page. */
export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Text weight="medium" muted={!selected}>
                {option.label}
              </Text>
              {option.count ? (
                <Text variant="caption" muted>
                  {option.count}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ tones, control }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  tabs: { flexDirection: 'row', gap: 2 },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: control,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
  selected: { backgroundColor: tones.neutral.fill },
}));
