import type { CompanyProfile } from '@haulyard/core/company/company';
import { escape } from 'html-escaper';

/** A mail's content, as plain text. Nothing in it is ever read as markup. */
export interface Letter {
  paragraphs: string[];
  button?: { label: string; url: string };
  attachments?: { fileId: string; filename: string }[];
}

function signature({ name, phone, address }: CompanyProfile): string {
  return [name, phone, address].filter(Boolean).join(' · ');
}

export function letterAsText({ paragraphs, button }: Letter, company: CompanyProfile): string {
  return [...paragraphs, ...(button ? [`${button.label}: ${button.url}`] : []), signature(company)].join(
    '\n\n',
  );
}

export function letterAsHtml({ paragraphs, button }: Letter, company: CompanyProfile): string {
  const body = paragraphs
    .map((paragraph) => `<p style="margin:0 0 14px;white-space:pre-line">${escape(paragraph)}</p>`)
    .join('');
  const action = button
    ? `<p style="margin:22px 0"><a href="${escape(button.url)}" style="display:inline-block;padding:12px 20px;border-radius:8px;background:#131315;color:#fff;font-weight:600;text-decoration:none">${escape(button.label)}</a></p>`
    : '';
  return `<!doctype html><html lang="en"><body style="margin:0;padding:24px;background:#f4f4f5;font:15px/1.5 system-ui,sans-serif;color:#131315">
<div style="max-width:520px;margin:0 auto;padding:28px;border:1px solid #e2e2e5;border-radius:8px;background:#fff">
<p style="margin:0 0 20px;font-size:17px;font-weight:600">${escape(company.name)}</p>${body}${action}
<p style="margin:24px 0 0;font-size:13px;color:#5e5e66">${escape(signature(company))}</p></div></body></html>`;
}
