import { z } from 'zod';
import { SIGNED_IN } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Download, Id, ref } from '../contract/fields';

export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;

export const filesApi = {
  uploadImage: endpoint({
    method: 'PUT',
    path: '/api/files/:id',
    summary:
      'Store a JPEG, PNG or WebP under an id that the caller makes up. Sending it again changes nothing',
    access: SIGNED_IN,
    upload: { maxBytes: MAX_IMAGE_BYTES },
    input: z.object({
      id: Id,
      /** Whoever may see this order may see the image. Without it, only the sender and the office do. */
      orderId: ref('orders').optional(),
    }),
    output: z.object({ id: Id }),
  }),
  download: endpoint({
    method: 'GET',
    path: '/api/files/:id',
    summary: 'Get a stored file',
    access: SIGNED_IN,
    input: z.object({ id: ref('files'), thumbnail: z.boolean().optional() }),
    output: Download,
  }),
};
