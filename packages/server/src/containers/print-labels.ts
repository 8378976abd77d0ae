import { setImmediate } from 'node:timers/promises';
import type { containersApi } from '@haulyard/core/containers/api';
import { MOST_AT_ONCE } from '@haulyard/core/containers/codes';
import type { ParsedInputOf } from '@haulyard/core/contract/endpoint';
import { conflict } from '@haulyard/core/contract/errors';
import { create } from 'qrcode';
import type { Sendable } from '../http/route';
import { frame, INK, type Pdf, renderPdf, styled } from '../pdf/document';
import type { Work } from '../runtime/work';

const [ACROSS, DOWN] = [2, 3];
const QR_SIDE = 112;
const LARGEST_TYPE = 34;

export async function printLabels(
  { db, company }: Work,
  { ids, size }: ParsedInputOf<typeof containersApi.labels>,
): Promise<Sendable> {
  let query = db
    .selectFrom('containers')
    .select(['code', 'size'])
    .orderBy('sortCode')
    .limit(MOST_AT_ONCE + 1);
  query = ids?.length ? query.where('id', 'in', ids) : query.where('archived', '=', false);
  const containers = await (size ? query.where('size', '=', size) : query).execute();
  if (containers.length === 0) throw conflict('There are no containers to label.');
  if (containers.length > MOST_AT_ONCE)
    throw conflict(`Print up to ${MOST_AT_ONCE} labels at once: choose a size, or tick some containers.`);

  const body = await renderPdf({ title: 'Container labels', country: company.country }, async (pdf) => {
    for (const [index, container] of containers.entries()) {
      const place = index % (ACROSS * DOWN);
      if (index > 0 && place === 0) {
        pdf.addPage();
        // A thousand labels take a second or two, in which other requests must go on.
        await setImmediate();
      }
      drawLabel(
        pdf,
        place,
        container.code,
        [`${container.size} yd`, company.name, company.phone].filter(Boolean).join(' · '),
      );
    }
  });
  return { body, contentType: 'application/pdf', filename: 'container-labels.pdf' };
}

function drawLabel(pdf: Pdf, place: number, code: string, caption: string): void {
  const page = { ...frame(pdf), top: pdf.page.margins.top };
  const [width, height] = [page.width / ACROSS, (page.bottom - page.top) / DOWN];
  const [left, top] = [page.left + (place % ACROSS) * width, page.top + Math.floor(place / ACROSS) * height];
  pdf.rect(left, top, width, height).lineWidth(0.6).stroke(INK.line);
  drawQr(pdf, code, left + (width - QR_SIDE) / 2, top + 22);

  const line = { width: width - 24, align: 'center', ellipsis: true } as const;
  const fullWidth = styled(pdf, { font: 'bold', size: LARGEST_TYPE }).widthOfString(code);
  pdf.fontSize(LARGEST_TYPE * Math.min(1, (line.width - 4) / fullWidth));
  pdf.text(code, left + 12, top + QR_SIDE + 38, { ...line, height: 44 });
  styled(pdf, { color: INK.muted }).text(caption, left + 12, top + QR_SIDE + 80, { ...line, height: 28 });
}

function drawQr(pdf: Pdf, text: string, left: number, top: number): void {
  // The strongest error correction, for a label that will be scraped and muddy.
  const { size, data } = create(text, { errorCorrectionLevel: 'H' }).modules;
  pdf
    .save()
    .translate(left, top)
    .scale(QR_SIDE / size);
  // Written as one piece, since a `rect()` for each square is most of the time that a label takes.
  const squares = [...data].flatMap((dark, at) =>
    dark ? `${at % size} ${Math.floor(at / size)} 1 1 re` : [],
  );
  pdf.addContent(squares.join(' '));
  pdf.fill('#000000').restore();
}
