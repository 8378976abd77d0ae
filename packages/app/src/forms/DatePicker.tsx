import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Button, IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { PickerProps } from './date-props';
import { Field } from './Field';
import { useInputStyles } from './input-styles';

// The picker works in the phone's zone. Only its wall-clock reading is used, so the zone does not matter.
const toDate = (text: string | null | undefined): Date | undefined =>
  text ? DateTime.fromISO(text).toJSDate() : undefined;

export function DatePicker({ mode, value, onChange, min, max, ...field }: PickerProps): ReactNode {
  const styles = useInputStyles();
  const [picking, setPicking] = useState<Date | null>(null);
  const current = toDate(value);
  const limits = mode === 'date' ? { minimumDate: toDate(min), maximumDate: toDate(max) } : {};
  const choose = (date: Date): void => {
    setPicking(null);
    onChange(
      DateTime.fromJSDate(date).toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm', { locale: 'en-US' }),
    );
  };
  const open = (): void => {
    const start = current ?? new Date();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode, value: start, ...limits, onValueChange: (_, date) => choose(date) });
    else setPicking(start);
  };
  const shown =
    current &&
    DateTime.fromJSDate(current).toLocaleString(mode === 'date' ? DateTime.DATE_MED : DateTime.TIME_SIMPLE);
  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={shown}
        disabled={field.disabled}
        onPress={open}
        style={[styles.box, !!field.error && styles.invalid, field.disabled && styles.disabled]}
      >
        <Icon icon={mode === 'date' ? Calendar : Clock} />
        <Text muted={!shown} style={{ flexGrow: 1 }}>
          {shown ?? `Choose a ${mode}`}
        </Text>
        {field.optional && shown ? (
          <IconButton icon={X} label="Clear" onPress={() => onChange('')} style={styles.button} />
        ) : null}
      </Touchable>
      {picking && (
        <Dialog
          title={field.label}
          onClose={() => setPicking(null)}
          footer={<Button kind="main" title="Done" onPress={() => choose(picking)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={picking}
            {...limits}
            onValueChange={(_, date) => setPicking(date)}
          />
        </Dialog>
      )}
    </Field>
  );
}
