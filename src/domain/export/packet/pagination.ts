// WebKit neither repeats a table's header nor keeps a row or a heading from breaking, but it does keep a block
// whole. So each table is cut into parts that fit one page, by an estimate of the height of each row.
import type { Cell, Column, Row, Table } from './document';
import { sumBy } from '../../money';

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 45 } as const;

const PIXELS_PER_POINT = 96 / 72;

/** In CSS pixels. The style sheet uses the same values. */
export const METRICS = {
  contentWidth: (PAGE.width - 2 * PAGE.margin) * PIXELS_PER_POINT,
  contentHeight: (PAGE.height - 2 * PAGE.margin) * PIXELS_PER_POINT,
  lineHeight: 14,
  cellPaddingX: 6,
  cellPaddingY: 3,
} as const;

/** Typical widths of Helvetica at 11 pixels. `full` is an East Asian character. */
const GLYPH_WIDTHS = { space: 3.1, regular: 5.6, capital: 8.2, full: 11 } as const;

const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';

/** Room for a table's title and header row, and for error in the estimate. */
const RESERVED_HEIGHT = 96;

/** Room for a section's title and introduction. */
const SECTION_HEADING_HEIGHT = 76;

function estimateGlyphWidth(character: string): number {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return GLYPH_WIDTHS.full;
  const isAsWideAsCapital = character === 'm' || character === 'w' || character !== character.toLowerCase();
  return isAsWideAsCapital ? GLYPH_WIDTHS.capital : GLYPH_WIDTHS.regular;
}

/** Wraps at spaces, and inside a word that is wider than `maxWidth`. */
function estimateLineCount(text: string | undefined, maxWidth: number): number {
  if (!text) return 0;
  if (text.length * GLYPH_WIDTHS.full <= maxWidth) return 1;
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of text.split(/\s+/)) {
    const wordWidth = sumBy(word, estimateGlyphWidth);
    if (wordWidth > remainingWidth) {
      const addedLineCount = Math.ceil(wordWidth / maxWidth);
      lineCount += addedLineCount;
      remainingWidth = addedLineCount * maxWidth;
    }
    remainingWidth -= wordWidth + GLYPH_WIDTHS.space;
  }
  return lineCount;
}

function estimateCellLineCount(cell: Cell, column: Column): number {
  if (column.isNumeric) return 1;
  const width = (METRICS.contentWidth * column.widthPercent) / 100 - 2 * METRICS.cellPaddingX;
  return typeof cell === 'string'
    ? estimateLineCount(cell, width)
    : estimateLineCount(cell.text, width) + estimateLineCount(cell.detail, width);
}

function estimateRowHeight({ cells }: Row, columns: readonly Column[]): number {
  const lineCounts = cells.map((cell, index) => estimateCellLineCount(cell, columns[index]!));
  const borderWidth = 1;
  return Math.max(1, ...lineCounts) * METRICS.lineHeight + 2 * METRICS.cellPaddingY + borderWidth;
}

/** Groups each unstyled row with the steps and totals that follow it. */
function groupRows(rows: readonly Row[]): Row[][] {
  const groups: Row[][] = [];
  for (const row of rows) {
    const lastGroup = groups[groups.length - 1];
    if (row.style && lastGroup) lastGroup.push(row);
    else groups.push([row]);
  }
  return groups;
}

/** Returns the rows of each part. `followsHeading` leaves room for a section's heading in the first part. */
export function splitTable({ rows, columns }: Table, followsHeading: boolean): Row[][] {
  const maxHeight = METRICS.contentHeight - RESERVED_HEIGHT;
  const parts: Row[][] = [];
  let part: Row[] = [];
  let height = followsHeading ? SECTION_HEADING_HEIGHT : 0;
  for (const group of groupRows(rows)) {
    const groupHeight = sumBy(group, (row) => estimateRowHeight(row, columns));
    if (part.length > 0 && height + groupHeight > maxHeight) {
      parts.push(part);
      part = [];
      height = 0;
    }
    part.push(...group);
    height += groupHeight;
  }
  return [...parts, part];
}
