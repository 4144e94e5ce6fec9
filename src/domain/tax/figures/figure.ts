import type { Cents } from '../../money';
import type { Source } from '../rates/types';
import type { ExpenseLineId } from '../scheduleCLines';

/** One row of a figure's arithmetic. */
export interface Step {
  label: string;
  detail?: string;
  amountCents: Cents;
}

/** An amount with its arithmetic and citations. The Taxes screen, source sheets and the export all render these. */
export interface Figure {
  label: string;
  caption?: string;
  amountCents: Cents;
  /** A deduction is shown with its sign reversed. A total is emphasized. */
  role?: 'deduction' | 'total';
  explanation: string;
  steps: Step[];
  sources: Source[];
  /** The ledger entries that make up the amount. */
  entries?: ExpenseLineId | 'income';
}

export interface FigureSection {
  title: string;
  figures: Figure[];
}

/** Negates without producing -0. */
export function negateCents(amountCents: Cents): Cents {
  return 0 - amountCents;
}

export function getDisplayedAmount(figure: Figure): Cents {
  return figure.role === 'deduction' ? negateCents(figure.amountCents) : figure.amountCents;
}

/** Restates a figure as a step of a later total. */
export function toStep(figure: Figure): Step {
  return { label: figure.label, detail: figure.caption, amountCents: getDisplayedAmount(figure) };
}

export function omitZeroAmounts<Item extends { amountCents: Cents }>(items: readonly Item[]): Item[] {
  return items.filter((item) => item.amountCents !== 0);
}

export function isProvisional(figure: Figure): boolean {
  return figure.sources.some((source) => source.provisionalReason);
}

export function listDistinctSources(figures: readonly Figure[]): Source[] {
  return [...new Set(figures.flatMap((figure) => figure.sources))];
}
