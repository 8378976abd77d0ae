import { filesApi } from '@haulyard/core/files/api';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { readFile, storeFile } from './files';
import { cleanImage, thumbnailOf } from './images';

export const files: Feature = {
  routes: [
    openRoute(filesApi.uploadImage, async ({ bytes, asCaller }, { id, orderId }) => {
      const { content, contentType } = await cleanImage(bytes);
      return { id: await asCaller((work) => storeFile(work, content, { id, orderId, contentType })) };
    }),
    route(filesApi.download, async ({ db, services, company }, { id, thumbnail }) => {
      const { contentType } = await db
        .selectFrom('files')
        .select('contentType')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      const content = await readFile(services, company.id, id);
      return {
        contentType,
        body: thumbnail && contentType.startsWith('image/') ? await thumbnailOf(content) : content,
      };
    }),
  ],
};
