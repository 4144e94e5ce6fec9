import type { TextLine } from '@/domain/capture/receipt/textLine';

const PAPER_WIDTH = 640;
const CHARACTER_WIDTH = 14;
const TEXT_HEIGHT = 24;
const ROW_PITCH = 31;

function layOutRow(row: string, rowIndex: number): TextLine[] {
  return row.split('|').flatMap((text, columnIndex) => {
    const width = text.length * CHARACTER_WIDTH;
    const left = columnIndex === 0 ? 0 : PAPER_WIDTH - width;
    return text ? { text, left, top: rowIndex * ROW_PITCH, width, height: TEXT_HEIGHT } : [];
  });
}

function rotateLine({ text, left, top, width, height }: TextLine, degrees: number): TextLine {
  const [cosine, sine] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const [centerX, centerY] = [left + width / 2, top + height / 2];
  const boxWidth = width * Math.abs(cosine) + height * Math.abs(sine);
  const boxHeight = width * Math.abs(sine) + height * Math.abs(cosine);
  return {
    text,
    left: centerX * cosine - centerY * sine - boxWidth / 2,
    top: centerX * sine + centerY * cosine - boxHeight / 2,
    width: boxWidth,
    height: boxHeight,
  };
}

/** Returns the lines that a recognizer reports for `rows`. Text after a `|` is a right-aligned line of its own. */
export function layOutReceipt(rows: readonly string[], rotationDegrees = 0): TextLine[] {
  return rows.flatMap(layOutRow).map((line) => rotateLine(line, rotationDegrees));
}
