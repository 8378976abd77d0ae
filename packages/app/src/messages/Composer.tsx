import { MAX_MESSAGE_LENGTH, messagesApi, type ThreadKind } from '@haulyard/core/messages/api';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { newId, useMe } from '../api';
import { Photo, pickPhoto } from '../files';
import type { PhotoSource, PickedFile } from '../files/picked-file';
import { TextField } from '../forms';
import { enqueue, keepPhoto } from '../outbox';
import { createStore, useStore } from '../store';
import { IconButton, Menu, Row, Stack, toastError, useTheme, webProps } from '../ui';
import { refOf } from './threads';
import { laneOf } from './useThread';

interface Draft {
  body: string;
  photo: PickedFile | null;
}

const BLANK: Draft = { body: '', photo: null };

/** By user and thread, so that looking at another screen loses nothing typed. */
const drafts = createStore<Record<string, Draft>>({});

export interface ComposerProps {
  kind: ThreadKind;
  threadId: string;
  /** In a customer's thread, the order that new messages are about. */
  aboutOrderId?: string;
  placeholder: string;
}

export function Composer({ kind, threadId, aboutOrderId, placeholder }: ComposerProps): ReactNode {
  const { wide, control, type } = useTheme();
  const key = `${useMe().user.id} ${threadId}`;
  const draft = useStore(drafts)[key] ?? BLANK;
  const edit = (change: Partial<Draft>): void =>
    drafts.set({ ...drafts.get(), [key]: { ...(drafts.get()[key] ?? BLANK), ...change } });
  const body = draft.body.trim();
  const excess = body.length - MAX_MESSAGE_LENGTH;
  const ready = Boolean(body || draft.photo) && excess <= 0;

  async function send(): Promise<void> {
    if (!ready) return;
    edit(BLANK);
    try {
      const photoId = draft.photo && (await keepPhoto(draft.photo));
      const message = { id: newId(), body, photoId, sentAt: new Date().toISOString() };
      await enqueue(
        messagesApi.send,
        { ...message, orderId: aboutOrderId, ...refOf(kind, threadId) },
        {
          lane: laneOf(threadId),
          label: `Message: ${body.slice(0, 40) || 'photo'}`,
          photoIds: photoId ? [photoId] : [],
        },
      );
    } catch (error) {
      edit(draft);
      toastError(error);
    }
  }

  const attach = (source: PhotoSource): void =>
    void pickPhoto(source).then((photo) => photo && edit({ photo }), toastError);

  // At a desk Enter sends and Shift+Enter breaks the line. A phone's return key always breaks it.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const pressed = event.nativeEvent as { key: string; shiftKey?: boolean; isComposing?: boolean };
    if (!wide || pressed.key !== 'Enter' || pressed.shiftKey || pressed.isComposing) return;
    event.preventDefault();
    void send();
  }

  const { lineHeight } = type.body;
  const growing = {
    lineHeight,
    minHeight: control - 2,
    maxHeight: lineHeight * 6,
    paddingVertical: (control - 2 - lineHeight) / 2,
    ...webProps({ fieldSizing: 'content' }),
  };
  return (
    <Stack gap={8}>
      {draft.photo && (
        <Row align="flex-start" gap={4}>
          <Photo uri={draft.photo.uri} size={64} label="Attached photo" />
          <IconButton icon={X} label="Remove the photo" onPress={() => edit({ photo: null })} />
        </Row>
      )}
      <Row align="flex-end">
        {wide ? (
          <IconButton icon={ImageIcon} label="Add a photo" onPress={() => attach('library')} />
        ) : (
          <Menu
            icon={Camera}
            label="Add a photo"
            items={[
              { label: 'Take a photo', icon: Camera, onPress: () => attach('camera') },
              { label: 'Choose from the gallery', icon: ImageIcon, onPress: () => attach('library') },
            ]}
          />
        )}
        <Stack grow>
          <TextField
            multiline
            hideLabel
            label="Message"
            placeholder={placeholder}
            value={draft.body}
            onChange={(text) => edit({ body: text })}
            error={excess > 0 ? `Too long by ${excess}. Send it as two messages.` : undefined}
            input={{ onKeyPress: sendOnEnter, style: growing, ...webProps({ rows: 1 }) }}
          />
        </Stack>
        <IconButton kind="main" icon={ArrowUp} label="Send" disabled={!ready} onPress={() => void send()} />
      </Row>
    </Stack>
  );
}
