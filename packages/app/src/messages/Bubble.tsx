import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useMe } from '../api';
import { KeptPhoto, ownOutbox } from '../outbox';
import { Button, Link, makeStyles, Row, Stack, Text } from '../ui';
import type { Line } from './useThread';

interface BubbleProps {
  line: Line;
  /** The same person wrote the one above, a moment before. */
  continues: boolean;
  showsOrder: boolean;
}

export function Bubble({ line, continues, showsOrder }: BubbleProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const own = line.senderId === useMe().user.id;
  const { unsent } = line;
  return (
    <Stack gap={4} align={own ? 'flex-end' : 'flex-start'} style={!continues && styles.apart}>
      {!continues && (
        <Row gap={6}>
          <Text variant="caption" weight="medium" lines={1}>
            {own ? 'You' : line.senderName}
          </Text>
          <Text variant="caption" muted>
            {format.time(line.sentAt)}
          </Text>
          {showsOrder && line.orderNumber ? (
            <Link variant="caption" to={`/orders/${line.orderId}`}>
              Order {line.orderNumber}
            </Link>
          ) : null}
        </Row>
      )}
      {line.photoId ? (
        <KeptPhoto fileId={line.photoId} size={168} label={`Photo from ${line.senderName}`} />
      ) : null}
      {line.body ? (
        <View style={[styles.bubble, own && styles.own]}>
          <Text selectable style={own && styles.ownText}>
            {line.body}
          </Text>
        </View>
      ) : null}
      {unsent && (
        <Text variant="caption" muted tone={unsent.refusal ? 'red' : undefined}>
          {unsent.refusal ? `Not sent. ${unsent.refusal}` : 'Sending…'}
        </Text>
      )}
      {unsent?.refusal && (
        <Row>
          <Button
            size="small"
            title={unsent.refusedPhotoId ? 'Send without the photo' : 'Try again'}
            onPress={() => void ownOutbox().retry(unsent.commandId)}
          />
          <Button size="small" title="Discard" onPress={() => void ownOutbox().discard(unsent.commandId)} />
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, tones, wide }) => ({
  apart: { marginTop: 10 },
  bubble: {
    maxWidth: wide ? '76%' : '86%',
    paddingHorizontal: 12,
    paddingVertical: wide ? 6 : 8,
    borderRadius: 12,
    backgroundColor: tones.neutral.fill,
  },
  own: { backgroundColor: colors.main },
  ownText: { color: colors.onMain },
}));
