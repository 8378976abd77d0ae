import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { photoUri } from '../device/photo-files';
import { Photo, type PhotoProps } from '../files/Photo';

/** A photo from `keepPhoto`: from the device while it is there, and from the server once it has gone. */
export function KeptPhoto({ fileId, ...photo }: Omit<PhotoProps, 'uri'> & { fileId: string }): ReactNode {
  const { data: uri, isPending } = useQuery({
    queryKey: ['keptPhoto', { fileId }],
    queryFn: async () => (await photoUri(fileId)) ?? null,
    staleTime: Infinity,
    gcTime: 0,
  });
  return <Photo {...photo} fileId={isPending ? null : fileId} uri={uri ?? undefined} />;
}
