import { convertDollarsToCents, type Cents } from '../money';

interface SteppedPhaseOut {
  thresholdDollars: number;
  stepDollars: number;
  reductionPerStepDollars: number;
  /** `Math.ceil` when part of a step counts as a whole one, otherwise `Math.floor`. */
  roundStepCount: (stepCount: number) => number;
}

/** Returns how much a credit or deduction shrinks at `incomeCents`. */
export function computePhaseOutReduction(incomeCents: Cents, phaseOut: SteppedPhaseOut): Cents {
  const excessCents = Math.max(0, incomeCents - convertDollarsToCents(phaseOut.thresholdDollars));
  const stepCount = phaseOut.roundStepCount(excessCents / convertDollarsToCents(phaseOut.stepDollars));
  return stepCount * convertDollarsToCents(phaseOut.reductionPerStepDollars);
}
