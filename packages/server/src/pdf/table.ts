import {
  BODY,
  CAPTION,
  frame,
  INK,
  makeRoom,
  type Pdf,
  rule,
  STRONG,
  styled,
  type TextStyle,
} from './document';

export interface Column {
  title: string;
  /** In points. Columns without one share what is left. */
  width?: number;
  align?: 'left' | 'right';
}

/** A row's cells, or a band across the table that heads the rows beneath it. */
export type Row = string[] | { cells: string[]; style: TextStyle } | { band: string };

const PADDING = 5;
const TALLEST_CELL = 420;
const BAND: TextStyle = { font: 'bold', size: 8.5 };

/** Wraps long cells, never splits a row, and repeats the column titles and the band on each page. */
export function table(pdf: Pdf, columns: Column[], rows: Row[]): void {
  const { left, width } = frame(pdf);
  const spare = width - columns.reduce((total, column) => total + (column.width ?? 0), 0);
  const sized = columns.map((column) => ({
    ...column,
    width: column.width ?? spare / columns.filter((other) => !other.width).length,
  }));

  const layOut = (row: Row): { height: number; draw(): void } => {
    const isBand = 'band' in row;
    const { cells, style } = isBand
      ? { cells: [row.band], style: BAND }
      : Array.isArray(row)
        ? { cells: row, style: BODY }
        : row;
    const boxes = (isBand ? [{ width, align: undefined }] : sized).map((column) => ({
      width: column.width - 2 * PADDING,
      align: column.align,
    }));
    styled(pdf, style);
    const textHeight = Math.min(
      TALLEST_CELL,
      Math.max(...boxes.map((box, index) => pdf.heightOfString(cells[index] || ' ', box))),
    );
    const height = textHeight + 2 * PADDING - 2;
    const draw = (): void => {
      const top = pdf.y;
      if (isBand) pdf.rect(left, top, width, height).fill(INK.ground);
      let x = left + PADDING;
      for (const [index, box] of boxes.entries()) {
        styled(pdf, style).text(cells[index] ?? '', x, top + PADDING, {
          ...box,
          height: textHeight + 1,
          ellipsis: textHeight === TALLEST_CELL,
        });
        x += box.width + 2 * PADDING;
      }
      pdf.y = top + height;
      rule(pdf);
    };
    return { height, draw };
  };

  const titles = layOut({ cells: columns.map(({ title }) => title), style: CAPTION });
  const laidOut = rows.map(layOut);
  makeRoom(pdf, titles.height + (laidOut[0]?.height ?? 0));
  titles.draw();
  let band: string | undefined;
  for (const [index, { height, draw }] of laidOut.entries()) {
    const row = rows[index]!;
    const isBand = 'band' in row;
    if (isBand) band = row.band;
    const keptWithIt = isBand ? (laidOut[index + 1]?.height ?? 0) : 0;
    if (makeRoom(pdf, height + keptWithIt)) {
      titles.draw();
      if (band && !isBand) layOut({ band: `${band} (continued)` }).draw();
    }
    draw();
  }
}

export interface Total {
  label: string;
  value: string;
  strong?: boolean;
}

/** Sums beneath a table, on the right and on one page. */
export function totals(pdf: Pdf, lines: Total[]): void {
  pdf.y += 8;
  makeRoom(pdf, lines.length * 22);
  const left = frame(pdf).right - 260;
  for (const { label, value, strong } of lines) {
    if (strong) rule(pdf, INK.text, left);
    const top = pdf.y + (strong ? 6 : 2);
    styled(pdf, strong ? { ...STRONG, size: 11 } : BODY)
      .text(value, left + 140, top, { width: 120 - PADDING, align: 'right' })
      .text(label, left + PADDING, top, { width: 140 });
    pdf.y += 4;
  }
}
