/** 1 is money in, -1 is money out and 0 is unknown. */
export type Direction = -1 | 0 | 1;

type DirectionPatterns = readonly (readonly [Direction, RegExp])[];

// The first match decides: "Debit Card Refund" is money in, and "Credit Card Purchase" is money out.
const LABEL_PATTERNS: DirectionPatterns = [
  [1, /refund|return|reversal|credit(?! card)|deposit|^(cr?|dep|in|\+)$/],
  [-1, /debit|withdraw|purchase|^(dr?|db|out|w\/?d|-)$/],
  [1, /incoming|receive|income|inflow|dividend|^interest$|transfer (in|from)|money in/],
  [-1, /outgoing|spend|expense|outflow|charge|transfer (out|to)|\b(sent|sale|fee|check|bill|pos|atm|out)\b/],
];

const DESCRIPTION_PATTERNS: DirectionPatterns = [
  [
    1,
    /thank ?you|refund|\breturn\b|deposit|direct dep|payroll|payout|cash ?back|payment received|(pos|ach) credit/,
  ],
  [1, /\b(zelle|transfer|payment|wire)( \w+)? from\b|interest (paid|earned|payment)/],
  [-1, /\b(zelle|transfer|payment|wire)( \w+)? to\b|purchase|withdrawal|checkcard|\b(debit|pos|fee)\b/],
  [-1, /interest charge|^check\b|\b(sq|tst) ?\*/],
];

function matchDirection(patterns: DirectionPatterns, text: string): Direction {
  const words = text.trim().toLowerCase().replace(/_/g, ' ');
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? 0;
}

/** Reads a cell of a direction or type column, such as "DR" or "ACH Credit". */
export function getLabelDirection(label: string): Direction {
  return matchDirection(LABEL_PATTERNS, label);
}

export function getDescriptionDirection(description: string): Direction {
  return matchDirection(DESCRIPTION_PATTERNS, description);
}
