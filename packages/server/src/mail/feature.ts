import { conflict } from '@haulyard/core/contract/errors';
import { mailApi } from '@haulyard/core/mail/api';
import { paged } from '../database/paging';
import { route } from '../http/route';
import { enqueue } from '../jobs/job';
import type { Feature } from '../runtime/feature';
import { letterAsText } from './letter';
import { deliverMail, letterIn } from './send-mail';

export const mail: Feature = {
  jobs: [deliverMail],
  routes: [
    route(mailApi.list, async ({ db, services, company }, { aboutId, unsent, ...page }) => {
      const query = db
        .selectFrom('mails')
        .selectAll()
        .$if(Boolean(aboutId), (all) => all.where('aboutId', '=', aboutId!))
        .$if(Boolean(unsent), (all) => all.where('status', 'in', ['failed', 'notDelivered']));
      const { items, nextCursor } = await paged(query, { by: ['createdAt', 'id'], direction: 'desc' }, page);
      return {
        items: items.map((item) => {
          const letter = item.carriesCredential ? null : letterIn(services, item);
          return { ...item, text: letter && letterAsText(letter, company) };
        }),
        nextCursor,
        hasMailServer: services.mailer !== null,
      };
    }),
    route(mailApi.retry, async (work, { id }) => {
      if (!work.services.mailer)
        throw conflict('No mail server is set up. Whoever runs the server sets SMTP_URL.');
      await work.db
        .updateTable('mails')
        .set({ status: 'queued', error: null })
        .where('id', '=', id)
        .where('status', '!=', 'sent')
        .returning('id')
        .executeTakeFirstOrThrow(() => conflict('This mail has already been sent.'));
      await enqueue(work, deliverMail, { id }, { key: id });
      work.changed('mail', id);
    }),
  ],
};
