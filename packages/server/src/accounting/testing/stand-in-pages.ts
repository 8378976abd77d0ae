import { escape } from 'html-escaper';
import type { Realm } from './stand-in';

const page = (title: string, body: string) => `<!doctype html><html lang="en"><meta charset="utf-8">
  <meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
  <title>QuickBooks stand-in</title>
  <style>
    main { font: 15px/1.5 system-ui; max-width: 720px; margin: 40px auto; padding: 0 16px }
    aside { background: #fdf1d8; color: #8a5200; padding: 12px 16px; border-radius: 8px }
    button { font: inherit; min-height: 44px; padding: 0 16px; margin: 0 8px 8px 0 }
    table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
    th, td { text-align: left; padding: 6px 8px 6px 0; border-bottom: 1px solid #8884 }
    tr > :nth-child(n + 3) { text-align: right }
  </style>
  <main><aside>This is a stand-in for QuickBooks Online, with sample data. It is not Intuit's service.</aside>
  <h1>${escape(title)}</h1>${body}</main></html>`;

export function consentPage({ books }: Realm) {
  return page(
    `Connect Haulyard to ${books.name}?`,
    '<form method="post"><button name="allow" value="yes">Connect</button><button>No, thanks</button></form>',
  );
}

export function booksPage({ books, isDown, grant }: Realm) {
  const rows = (['Invoice', 'CreditMemo', 'Payment'] as const)
    .flatMap((entity) => books.all(entity))
    .sort((a, b) => Number(b.Id) - Number(a.Id))
    .slice(0, 50)
    .map(({ DocNumber = 'Payment', CustomerRef, TotalAmt, Balance }) =>
      [
        DocNumber,
        books.read('Customer', CustomerRef!.value).DisplayName!,
        TotalAmt!.toFixed(2),
        Balance?.toFixed(2) ?? '',
      ]
        .map((cell) => `<td>${escape(cell)}`)
        .join(''),
    );
  return page(
    books.name,
    `<p>It is ${isDown ? 'down' : 'answering'}, and Haulyard ${grant ? 'has' : 'has no'} access. Break something here,
      then issue an invoice or press Sync now in Haulyard.</p>
    <form method="post">
      <button name="action" value="toggle">${isDown ? 'Come back up' : 'Go down'}</button>
      <button name="action" value="revoke">End Haulyard's access</button>
      <button name="action" value="pay">Enter a payment for the newest open invoice</button>
    </form>
    <h2>Latest transactions</h2>
    <table><tr><th>Number<th>Customer<th>Total<th>Open${rows.map((cells) => `<tr>${cells}`).join('')}</table>`,
  );
}
