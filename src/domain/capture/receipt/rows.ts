import { rotateUpright } from './orientation';
import { estimateSlope } from './skew';
import { getCenterX, getCenterY, normalizeText, type TextLine } from './textLine';

/** One printed row of the receipt. */
export interface Row {
  /** The text of `lines`, joined by spaces. */
  text: string;
  /** From left to right. Their boxes are deskewed, so `height` is the height of the text. */
  lines: TextLine[];
}

/** In text heights, the largest vertical distance between two lines of one row. */
const MAX_ROW_OFFSET = 0.6;

/** Longer than any printed row. It bounds the cost of pattern matching. */
const MAX_LINE_LENGTH = 200;

function removeSkew(line: TextLine, slope: number): TextLine {
  const height = Math.max(line.height - Math.abs(slope) * line.width, line.height / 3);
  return {
    ...line,
    left: line.left + slope * getCenterY(line),
    top: getCenterY(line) - slope * getCenterX(line) - height / 2,
    height,
  };
}

function canShareRow(first: TextLine, second: TextLine): boolean {
  const overlap =
    Math.min(first.left + first.width, second.left + second.width) - Math.max(first.left, second.left);
  const offset = Math.abs(getCenterY(first) - getCenterY(second));
  return (
    overlap < Math.min(first.width, second.width) / 2 &&
    offset < (MAX_ROW_OFFSET * (first.height + second.height)) / 2
  );
}

function createRow(unorderedLines: TextLine[]): Row {
  const lines = unorderedLines.sort((first, second) => first.left - second.left);
  return { text: lines.map((line) => line.text).join(' '), lines };
}

/** Rebuilds the printed rows, from top to bottom. `recognizedLines` may be in any order. */
export function buildRows(recognizedLines: readonly TextLine[]): Row[] {
  const uprightLines = rotateUpright(
    recognizedLines
      .map((line) => ({ ...line, text: normalizeText(line.text.slice(0, MAX_LINE_LENGTH)) }))
      .filter((line) => line.text !== ''),
  );
  const slope = estimateSlope(uprightLines);
  const lines = uprightLines
    .map((line) => removeSkew(line, slope))
    .sort((upper, lower) => getCenterY(upper) - getCenterY(lower));

  const groups: TextLine[][] = [];
  for (const line of lines) {
    const group = groups[groups.length - 1];
    if (group?.every((member) => canShareRow(member, line))) group.push(line);
    else groups.push([line]);
  }
  return groups.map(createRow);
}
