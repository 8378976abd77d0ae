import type { CompanyProfile } from '@haulyard/core/company/company';
import { BODY, CAPTION, frame, INK, type Pdf, rule, styled, type TextStyle } from './document';

export interface Sender extends Pick<CompanyProfile, 'name' | 'address' | 'phone' | 'email'> {
  /** A PNG or JPEG: see `printable`. */
  logo: Buffer | null;
}

export interface Fact {
  label: string;
  value: string;
  style?: TextStyle;
  /** Its share of the width, beside the others' 1. */
  grow?: number;
}

const LOGO: [number, number] = [150, 44];

/** The hauler on the left; on the right, what this document is. */
export function letterhead(pdf: Pdf, sender: Sender, title: string, subtitle = ''): void {
  const { left, width } = frame(pdf);
  const top = pdf.y;
  const half = { width: width / 2 - 8 };
  const rightHalf = [left + width - half.width, top, { ...half, align: 'right' }] as const;
  styled(pdf, { font: 'bold', size: 20 }).text(title, ...rightHalf);
  styled(pdf, { size: 10.5, color: INK.muted }).text(subtitle, rightHalf[0], pdf.y, rightHalf[2]);
  const titleBottom = pdf.y;

  if (sender.logo) pdf.image(sender.logo, left, top, { fit: LOGO });
  styled(pdf, { font: 'bold', size: 13 }).text(
    sender.name,
    left,
    sender.logo ? top + LOGO[1] + 8 : top + 4,
    half,
  );
  const contact = [sender.address, [sender.phone, sender.email].filter(Boolean).join(' · ')];
  styled(pdf, { size: 9, color: INK.muted }).text(contact.filter(Boolean).join('\n'), half);

  pdf.y = Math.max(pdf.y, titleBottom) + 14;
  rule(pdf);
  pdf.y += 16;
}

/** Labelled values side by side. Those without a value are left out. */
export function facts(pdf: Pdf, all: Fact[]): void {
  const shown = all.filter(({ value }) => value);
  const { left, width } = frame(pdf);
  const share = width / shown.reduce((total, { grow = 1 }) => total + grow, 0);
  const top = pdf.y;
  let x = left;
  let bottom = top;
  for (const { label, value, style = BODY, grow = 1 } of shown) {
    const column = { width: share * grow - 12 };
    styled(pdf, CAPTION).text(label, x, top, column);
    styled(pdf, style).text(value, x, pdf.y + 1, { ...column, height: 160, ellipsis: true });
    bottom = Math.max(bottom, pdf.y);
    x += share * grow;
  }
  pdf.y = bottom + 16;
}
