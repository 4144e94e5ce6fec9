// A slope that is off by exactly one row also aligns amounts with labels, so alignment alone is ambiguous.
// The margins and the box heights give two independent, coarser estimates that resolve it.
import { isBareAmount, listAmounts } from './amounts';
import { computeMedian, getCenterX, getCenterY, type TextLine } from './textLine';
import { sumBy } from '../../money';

/** About 14°. */
const MAX_SLOPE = 0.25;
const SLOPE_STEP = 0.005;

const CANDIDATE_SLOPES = Array.from(
  { length: (2 * MAX_SLOPE) / SLOPE_STEP + 1 },
  (_, index) => index * SLOPE_STEP - MAX_SLOPE,
);

/** Each line is compared with this many lines above and below it, which keeps the cost linear. */
const NEIGHBOR_COUNT = 10;

/** The alignment score, from 0 to 1, that a slope loses per unit of distance from each coarse estimate. */
const DEVIATION_PENALTY = 2.5;

type PairMeasure = (upper: TextLine, lower: TextLine) => number | null;

function measurePairs(lines: readonly TextLine[], measurePair: PairMeasure): number[] {
  return lines.flatMap((upper, index) =>
    lines.slice(index + 1, index + 1 + NEIGHBOR_COUNT).flatMap((lower) => measurePair(upper, lower) ?? []),
  );
}

/** A margin is perpendicular to the text. */
function listMarginSlopes(lines: readonly TextLine[], getEdge: (line: TextLine) => number): number[] {
  return measurePairs(lines, (upper, lower) => {
    const distance = getCenterY(lower) - getCenterY(upper);
    const slope = (getEdge(upper) - getEdge(lower)) / distance;
    return distance > upper.height && Math.abs(slope) <= MAX_SLOPE ? slope : null;
  });
}

/** Perspective tilts the left and right margins in opposite directions, so they are averaged. */
function estimateMarginSlope(labels: readonly TextLine[], amounts: readonly TextLine[]): number {
  const medians = [
    listMarginSlopes(labels, (line) => line.left),
    listMarginSlopes(amounts, (line) => line.left + line.width),
  ]
    .filter((slopes) => slopes.length > 0)
    .map(computeMedian);
  return sumBy(medians, (median) => median / medians.length);
}

/** The box of a sloped line grows taller with its width. This gives the slope without its sign. */
function estimateSlopeMagnitude(lines: readonly TextLine[]): number {
  const growthRates = measurePairs(lines, (upper, lower) => {
    const widthDifference = lower.width - upper.width;
    return Math.abs(widthDifference) > 3 * upper.height
      ? (lower.height - upper.height) / widthDifference
      : null;
  });
  return Math.max(0, computeMedian(growthRates));
}

/** Returns a score from 0 to 1 for each of `CANDIDATE_SLOPES`: how closely `amount` lines up with any label. */
function scoreAlignment(amount: TextLine, labels: readonly TextLine[]): number[] {
  const scores = CANDIDATE_SLOPES.map(() => 0);
  for (const label of labels.filter(({ left, width }) => left + width < getCenterX(amount))) {
    const offsetX = getCenterX(amount) - getCenterX(label);
    const offsetY = getCenterY(amount) - getCenterY(label);
    // Both are measured in indexes of `CANDIDATE_SLOPES`.
    const center = (offsetY / offsetX + MAX_SLOPE) / SLOPE_STEP;
    const tolerance = amount.height / 2 / offsetX / SLOPE_STEP;
    const endIndex = Math.min(center + tolerance, scores.length);
    for (let index = Math.max(0, Math.ceil(center - tolerance)); index < endIndex; index += 1) {
      scores[index] = Math.max(scores[index]!, 1 - Math.abs(index - center) / tolerance);
    }
  }
  return scores;
}

/** Returns the slope of the receipt's text, positive when it descends to the right. */
export function estimateSlope(unorderedLines: readonly TextLine[]): number {
  const lines = [...unorderedLines].sort((upper, lower) => getCenterY(upper) - getCenterY(lower));
  const amounts = new Set(lines.filter((line) => isBareAmount(line.text)));
  const unpairedLabels = new Set(lines.filter((line) => listAmounts(line.text).length === 0));
  const alignments = lines.flatMap((line, index) => {
    if (!amounts.has(line)) return [];
    const neighbors = lines.slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT);
    return [
      scoreAlignment(
        line,
        neighbors.filter((neighbor) => unpairedLabels.has(neighbor)),
      ),
    ];
  });
  const marginSlope = estimateMarginSlope(
    lines.filter((line) => !amounts.has(line)),
    [...amounts],
  );
  const magnitude = estimateSlopeMagnitude(lines);
  const scores = CANDIDATE_SLOPES.map((slope, index) => {
    const deviation = Math.abs(slope - marginSlope) + Math.abs(Math.abs(slope) - magnitude);
    return sumBy(alignments, (alignment) => alignment[index]! / amounts.size) - DEVIATION_PENALTY * deviation;
  });
  return CANDIDATE_SLOPES[scores.indexOf(Math.max(...scores))] ?? 0;
}
