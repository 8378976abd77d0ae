import type { Offer } from '@haulyard/core/booking/api';
import { includedText } from '@haulyard/core/booking/offer';
import { count, type Format } from '@haulyard/core/company/format';
import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge, Button, makeStyles, RADIUS, Row, Stack, Text, Touchable } from '../ui';
import { ContainerSketch } from './ContainerSketch';

const FIRST_DATES = 6;
const YARDS_IN_A_PICKUP = 2.5;

/** Few homeowners can picture a cubic yard. */
const holds = (size: number): string =>
  `Holds about ${count(Math.ceil(size / YARDS_IN_A_PICKUP), 'pickup-truck load')}`;

interface TileProps {
  chosen: boolean;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Tile({ chosen, style, ...tile }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[styles.tile, chosen && styles.chosen, style]}
      {...tile}
    />
  );
}

interface ChoiceProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  format: Format;
}

export function SizeChoice({
  offers,
  value,
  onChange,
  format,
}: ChoiceProps<number> & { offers: Offer[] }): ReactNode {
  const largest = Math.max(...offers.map(({ size }) => size));
  return (
    <Stack gap={8} role="radiogroup" aria-label="Size">
      {offers.map((offer) => {
        const gone = offer.dates.length === 0;
        return (
          <Tile
            key={offer.size}
            chosen={offer.size === value}
            disabled={gone}
            onPress={() => onChange(offer.size)}
          >
            <Row justify="space-between">
              <Text variant="heading" muted={gone}>
                {offer.size} yd
              </Text>
              {gone ? (
                <Badge label="None available" />
              ) : (
                <Text variant="heading">{format.money(offer.total)}</Text>
              )}
            </Row>
            {!gone && (
              <Row align="flex-end">
                <Stack grow gap={2}>
                  {[holds(offer.size), ...includedText(offer, format)].map((line) => (
                    <Text key={line} variant="caption" muted>
                      {line}
                    </Text>
                  ))}
                </Stack>
                <ContainerSketch share={offer.size / largest} chosen={offer.size === value} />
              </Row>
            )}
          </Tile>
        );
      })}
    </Stack>
  );
}

export function DateChoice({
  dates,
  today,
  value,
  onChange,
  format,
}: ChoiceProps<string> & { dates: string[]; today: string }): ReactNode {
  const styles = useStyles();
  const [all, setAll] = useState(false);
  const shown = all ? dates : dates.filter((date, index) => index < FIRST_DATES || date === value);
  return (
    <Stack gap={8}>
      <Row wrap role="radiogroup" aria-label="Delivery date">
        {shown.map((date) => (
          <Tile key={date} chosen={date === value} onPress={() => onChange(date)} style={styles.date}>
            <Text weight="medium" align="center">
              {format.day(date, today)}
            </Text>
          </Tile>
        ))}
      </Row>
      {shown.length < dates.length && (
        <Button kind="quiet" title="Show later dates" onPress={() => setAll(true)} />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { gap: 2, padding: 12, borderRadius: RADIUS, borderWidth: 1, borderColor: colors.fieldLine },
  chosen: { borderColor: colors.main, boxShadow: `inset 0 0 0 1px ${colors.main}` },
  date: { flexGrow: 1, flexBasis: '30%', maxWidth: '33%', paddingHorizontal: 4 },
}));
