import { filesApi } from '@haulyard/core/files/api';
import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { call } from '../api/call';
import { useOnline } from '../api/connection';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { RADIUS } from '../ui/theme';
import { makeStyles } from '../ui/ThemeProvider';
import { Touchable } from '../ui/Touchable';
import { dataUrlOf } from './data-url';
import { saveDownload } from './transfers';

/** A stored image as a URI. It is fetched here, since an `<img>` cannot send the access token. */
export function useImageUri(
  fileId: string | null | undefined,
  thumbnail = false,
): { uri?: string; failed: boolean } {
  const online = useOnline();
  const { data, isError } = useQuery({
    queryKey: ['image', { fileId, thumbnail }],
    queryFn: async ({ signal }) =>
      dataUrlOf(await call(filesApi.download, { id: fileId!, thumbnail }, { signal })),
    enabled: !!fileId && online,
    staleTime: Infinity,
    gcTime: thumbnail ? 600_000 : 30_000,
  });
  return { uri: data, failed: !!fileId && !data && (isError || !online) };
}

export interface PhotoProps {
  fileId?: string | null;
  /** In place of `fileId`, for a photo that is still on this device. */
  uri?: string;
  label?: string;
  size?: number;
}

/** A thumbnail that opens the whole photo. */
export function Photo({ fileId, uri, label = 'Photo', size = 88 }: PhotoProps): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const thumbnail = useImageUri(uri ? null : fileId, true);
  const shown = uri ?? thumbnail.uri;
  return (
    <>
      <Touchable
        fade
        aria-label={label}
        onPress={() => setOpen(true)}
        style={[styles.frame, { width: size, height: size }]}
      >
        {shown ? (
          <Image aria-hidden alt="" source={{ uri: shown }} style={styles.image} />
        ) : (
          thumbnail.failed && <Icon icon={ImageOff} />
        )}
      </Touchable>
      {open && (
        <Viewer fileId={uri ? null : fileId} uri={shown} label={label} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function Viewer({
  fileId,
  uri,
  label,
  onClose,
}: PhotoProps & { label: string; onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const shown = useImageUri(fileId).uri ?? uri;
  const save = fileId && (
    <Button
      title="Save a copy"
      onPress={() => void saveDownload(filesApi.download, { id: fileId }, `${label}.jpg`)}
    />
  );
  return (
    <Dialog title={label} width={Math.min(width, height * 1.4)} footer={save} onClose={onClose}>
      <View style={[styles.frame, { height: height * 0.7 }]}>
        {shown ? (
          <Image
            alt={label}
            aria-label={label}
            source={{ uri: shown }}
            resizeMode="contain"
            style={styles.image}
          />
        ) : (
          <Icon icon={ImageOff} />
        )}
      </View>
    </Dialog>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  image: { width: '100%', height: '100%' },
}));
