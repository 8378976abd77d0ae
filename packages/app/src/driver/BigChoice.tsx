import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Field, type FieldProps } from '../forms';
import { Icon, makeStyles, RADIUS, Stack, Text, Touchable, useTheme } from '../ui';
import type { ChoiceProps } from '../ui/option';

/** One of a list, in rows that a gloved thumb can hit. */
export function BigChoice({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<string>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Field {...field}>
      <Stack gap={8} role="radiogroup" aria-label={field.label}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.row, chosen && styles.chosen]}
            >
              <Icon icon={chosen ? CircleCheck : Circle} size={24} color={chosen ? colors.text : undefined} />
              <Stack gap={0} grow>
                <Text variant="heading" weight={chosen ? 'semibold' : 'medium'}>
                  {option.label}
                </Text>
                {option.detail ? <Text muted>{option.detail}</Text> : null}
              </Stack>
            </Touchable>
          );
        })}
      </Stack>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.main },
}));
