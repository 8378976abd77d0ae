import { execFileSync } from 'node:child_process';

const SCRIPT = `
  import { buffer } from 'node:stream/consumers';
  import { extractText } from 'unpdf';
  const { text } = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(JSON.stringify(text));`;

/** The text of each page, as PDF.js reads it. It runs apart, since Jest would spend seconds compiling it. */
export function readPdf(pdf: Uint8Array): string[] {
  const output = execFileSync(process.execPath, ['--input-type=module', '-e', SCRIPT], {
    input: pdf,
    encoding: 'utf8',
  });
  return JSON.parse(output.trim().split('\n').at(-1)!);
}
