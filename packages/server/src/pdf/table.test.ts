import { paragraph, renderPdf } from './document';
import { table } from './table';
import { readPdf } from './testing/read-pdf';

test('a long table repeats its titles, numbers its pages and keeps every row as typed', async () => {
  // Documents share their fonts, and an accented letter is drawn from a plain one.
  await renderPdf({ title: 'Earlier', country: 'US' }, (page) => paragraph(page, 'Çúšťóḿéř'));
  const names = Array.from({ length: 80 }, (_, index) => `Łódź <b>Đặng</b> №${index}.`);
  const pdf = await renderPdf({ title: 'Sample', country: 'US', footer: 'Sample' }, (page) =>
    table(
      page,
      [{ title: 'Customer' }],
      names.map((name) => [name]),
    ),
  );
  const pages = readPdf(pdf);
  expect(pages).toHaveLength(3);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain('Customer');
    expect(page).toContain(`Page ${index + 1} of 3`);
  }
  for (const name of names) expect(pages.join('\n')).toContain(name);
});

test('rows that run onto the next page still say whose they are', async () => {
  const rows = Array.from({ length: 40 }, () => ['Haul']);
  const pdf = await renderPdf({ title: 'Sample', country: 'US' }, (page) =>
    table(page, [{ title: 'Charge' }], [{ band: 'Order 1' }, ['Haul'], { band: 'Order 2' }, ...rows]),
  );
  expect(readPdf(pdf)[1]).toMatch(/^Charge\s+Order 2 \(continued\)\s+Haul/);
});
