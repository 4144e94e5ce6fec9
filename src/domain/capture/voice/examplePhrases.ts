import type { EntryKind } from '../../ledger/records';

/** Shown to users as things to say. Each parses into a draft that can be confirmed without editing. */
export const EXAMPLE_PHRASES: readonly { kind: EntryKind; phrase: string }[] = [
  { kind: 'expense', phrase: 'Starbucks 6.45 client coffee' },
  { kind: 'expense', phrase: 'Spent $42 at Home Depot on lumber' },
  { kind: 'expense', phrase: '$15 for parking yesterday' },
  { kind: 'trip', phrase: 'Drove 12 miles from home to Acme for a site visit' },
  { kind: 'trip', phrase: 'Drove to Oakland, 15 miles each way' },
  { kind: 'trip', phrase: '24 miles round trip to the airport last Friday' },
  { kind: 'income', phrase: 'Got paid $1,500 from Acme' },
  { kind: 'income', phrase: 'Dana Lee paid me $450 for the logo' },
  { kind: 'income', phrase: 'Made $186 on DoorDash yesterday' },
];
