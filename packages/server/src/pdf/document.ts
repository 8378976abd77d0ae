import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export const INK = {
  text: '#131315',
  muted: '#5E5E66',
  line: '#E2E2E5',
  ground: '#F4F4F5',
  green: '#146C3A',
  red: '#B4231C',
};

// pdfkit's own fonts cover Western Europe only.
const FONTS = { regular: 'DejaVuSansCondensed', bold: 'DejaVuSansCondensed-Bold', mono: 'DejaVuSansMono' };
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];
const MARGIN = 48;

export interface TextStyle {
  font?: keyof typeof FONTS;
  size?: number;
  color?: string;
}

export const BODY: TextStyle = {};
export const STRONG: TextStyle = { font: 'bold' };
export const CAPTION: TextStyle = { size: 8, color: INK.muted };

export interface PdfOptions {
  title: string;
  /** Chooses Letter or A4. */
  country: string;
  landscape?: boolean;
  /** Printed at the foot of each page, beside "Page 1 of 3". Without it the pages are not numbered. */
  footer?: string;
}

const parsedFonts: Record<string, unknown> = {};

/** Parsing a font takes longer than drawing a document. pdfkit takes a parsed one for a path, though its types don't say so. */
function parsedFont(name: string): string {
  const { resolve } = createRequire(import.meta.url);
  parsedFonts[name] ??= parseFont(readFileSync(resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`)));
  return parsedFonts[name] as string;
}

export async function renderPdf(
  options: PdfOptions,
  draw: (pdf: Pdf) => void | Promise<void>,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: LETTER_COUNTRIES.includes(options.country) ? 'LETTER' : 'A4',
    layout: options.landscape ? 'landscape' : 'portrait',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 12 },
    font: parsedFont(FONTS.regular),
    info: { Title: options.title, Creator: 'Haulyard' },
    lang: 'en',
    displayTitle: true,
    bufferPages: true,
  });
  for (const [name, file] of Object.entries(FONTS)) pdf.registerFont(name, parsedFont(file));
  await draw(styled(pdf, BODY));
  if (options.footer !== undefined) numberPages(pdf, options.footer);
  pdf.end();
  return buffer(pdf);
}

export function styled(pdf: Pdf, { font = 'regular', size = 9.5, color = INK.text }: TextStyle): Pdf {
  return pdf.font(font).fontSize(size).fillColor(color).lineGap(2);
}

/** The part of the page inside the margins. */
export function frame({ page }: Pdf): { left: number; right: number; width: number; bottom: number } {
  const { left, right, bottom } = page.margins;
  return { left, right: page.width - right, width: page.width - left - right, bottom: page.height - bottom };
}

/** Starts a new page unless `height` still fits on this one, and says whether it did. */
export function makeRoom(pdf: Pdf, height: number): boolean {
  const full = pdf.y + height > frame(pdf).bottom;
  if (full) pdf.addPage();
  return full;
}

export function rule(pdf: Pdf, color = INK.line, from = frame(pdf).left): void {
  pdf.moveTo(from, pdf.y).lineTo(frame(pdf).right, pdf.y).lineWidth(0.6).stroke(color);
}

/** Text across the page's width, flowing onto further pages. */
export function paragraph(pdf: Pdf, text: string, style = BODY, link?: string): void {
  const { left, width } = frame(pdf);
  styled(pdf, style).text(text, left, pdf.y, { width, link });
}

/** Keeps `room` points beneath it on the same page, so that it is never a page's last line. */
export function heading(pdf: Pdf, text: string, room = 60): void {
  pdf.y += 18;
  makeRoom(pdf, 20 + room);
  paragraph(pdf, text, { font: 'bold', size: 10.5 });
  pdf.y += 4;
}

function numberPages(pdf: Pdf, footer: string): void {
  const { count } = pdf.bufferedPageRange();
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(index);
    const { left, width, bottom } = frame(pdf);
    // With a height, text in the margin starts no new page.
    const line = { height: 12, ellipsis: true };
    styled(pdf, CAPTION)
      .text(footer, left, bottom + 18, { ...line, width: width - 90 })
      .text(`Page ${index + 1} of ${count}`, left, bottom + 18, { ...line, width, align: 'right' });
  }
}
