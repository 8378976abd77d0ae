import type { CompanyProfile } from '@haulyard/core/company/company';
import { readFile } from '../files/files';
import type { Services } from '../runtime/services';
import { heading, paragraph, type Pdf, renderPdf } from './document';
import { letterhead } from './letterhead';
import { printable } from './pictures';

export interface Paper {
  body: Buffer;
  contentType: 'application/pdf';
  filename: string;
}

/** What outlives the transaction in which a document's facts were read. */
export interface Issuer {
  services: Services;
  company: CompanyProfile;
}

/** Null for an image that is lost, which must not hold up a bill. */
export function imageFor(
  { services, company }: Issuer,
  fileId: string,
  pixels?: number,
): Promise<Buffer | null> {
  return readFile(services, company.id, fileId)
    .then((image) => printable(image, pixels))
    .catch((err: unknown) => (services.log.warn({ err, fileId }, 'An image was left out of a PDF'), null));
}

export async function onLetterhead(
  issuer: Issuer,
  { title, subtitle, filename }: Record<'title' | 'subtitle' | 'filename', string>,
  draw: (pdf: Pdf) => void,
): Promise<Paper> {
  const { company } = issuer;
  const logo = company.logoFileId ? await imageFor(issuer, company.logoFileId, 600) : null;
  const name = `${title} ${subtitle}`.trim();
  const body = await renderPdf(
    { title: name, country: company.country, footer: `${company.name} · ${name}` },
    (pdf) => {
      letterhead(pdf, { ...company, logo }, title, subtitle);
      draw(pdf);
    },
  );
  return { body, contentType: 'application/pdf', filename };
}

export function passage(pdf: Pdf, title: string, text: string): void {
  if (!text) return;
  heading(pdf, title, 30);
  paragraph(pdf, text);
}
