// Recognizers read rotated text, but report its boxes in the image's own axes.
import { isBareAmount } from './amounts';
import { computeMedian, getCenterX, type TextLine } from './textLine';

const MIN_INVERTED_LABEL_SHARE = 0.8;

function rotateQuarterTurn({ text, left, top, width, height }: TextLine): TextLine {
  return { text, left: top, top: -left - width, width: height, height: width };
}

function isSideways(lines: readonly TextLine[]): boolean {
  const longLines = lines.filter((line) => line.text.length > 3);
  return longLines.filter((line) => line.height > line.width).length > longLines.length / 2;
}

/** On an upright receipt, amounts are to the right of their labels. */
function isUpsideDown(lines: readonly TextLine[]): boolean {
  const amounts = new Set(lines.filter((line) => isBareAmount(line.text)));
  if (amounts.size < 2) return false;
  const amountX = computeMedian([...amounts].map((line) => line.left + line.width));
  const labels = lines.filter((line) => !amounts.has(line));
  return (
    labels.filter((line) => getCenterX(line) > amountX).length > labels.length * MIN_INVERTED_LABEL_SHARE
  );
}

/** Rotates the boxes by the multiple of 90° that makes the receipt upright. */
export function rotateUpright(lines: readonly TextLine[]): readonly TextLine[] {
  const horizontalLines = isSideways(lines) ? lines.map(rotateQuarterTurn) : lines;
  return isUpsideDown(horizontalLines)
    ? horizontalLines.map(rotateQuarterTurn).map(rotateQuarterTurn)
    : horizontalLines;
}
