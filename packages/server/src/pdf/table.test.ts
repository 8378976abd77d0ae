import { renderPdf } from './document';
import { table } from './table';
import { readPdf } from './testing/read-pdf';

test('a long table repeats its titles, numbers its pages and keeps every row as typed', async () => {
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
