import { findAmount } from './amounts';
import { applyCorrections } from './corrections';
import { findPayee, findPayer } from './counterparties';
import { detectEntryKind, isRefund } from './entryKind';
import { findClientId, type VoiceBooks } from './knownNames';
import { formatLabel, formatName, formatNote, joinTerms, listRemainingTerms, listSegments } from './segments';
import { listTerms, type Term } from './terms';
import type { TextRange } from './tokens';
import { findDistance, findEnds } from './trips';
import type { IsoDate } from '../../dates';
import { createBooks } from '../../ledger/books';
import { MAX_NAME_LENGTH, MAX_TRANSCRIPT_LENGTH } from '../../ledger/limits';
import { roundMiles } from '../../ledger/mileage';
import { findOneWayMiles } from '../../ledger/recents';
import type { TripPayload } from '../../ledger/records';
import type { Cents } from '../../money';
import { createCategorizer } from '../categorizer';

/** `name` is the payee, the payer or a trip's end. `figure` is the amount or the distance. */
export type PhraseRole = 'name' | 'figure' | 'description' | 'date';

export interface PhrasePart extends TextRange {
  role: PhraseRole;
}

interface MoneyFields {
  /** Null when no amount was said. Negative for a refund. */
  amountCents: Cents | null;
  /** For income, the payer. Empty when no name was said. */
  payee: string;
  note: string;
}

type KindFields =
  | (MoneyFields & { kind: 'expense'; categoryId: string | null; alternativeAmountsCents: Cents[] })
  | (MoneyFields & { kind: 'income'; tipsCents: Cents })
  | (Omit<TripPayload, 'date' | 'clientId'> & { kind: 'trip' });

export type ParsedPhrase = KindFields & {
  date: IsoDate;
  clientId: string | null;
  /** The recognized parts of the transcript, in order. */
  parts: PhrasePart[];
};

interface Interpretation {
  fields: KindFields;
  termsByRole: Record<Exclude<PhraseRole, 'date'>, Term[]>;
}

const EMPTY_BOOKS: VoiceBooks = createBooks();

/** "Six forty-five" can mean $6.45 or $645, and recognizers write it as 6:45 or 645. Returns the other reading. */
function listAlternativeAmounts(
  term: Term | undefined,
  amountCents: Cents | null,
  categoryId: string | null,
): Cents[] {
  if (!term?.number || term.number.unit || amountCents === null) return [];
  if (/^\d{3,4}$/.test(term.word)) return term.word.endsWith('00') ? [] : [amountCents / 100];
  const isPair = term.number.format === 'pair' || term.number.format === 'clock';
  return isPair && categoryId !== 'meals' ? [amountCents * 100] : [];
}

function interpretExpense(terms: readonly Term[], books: VoiceBooks): Interpretation {
  const amount = findAmount(terms);
  const figure = amount.term ? [amount.term] : [];
  const segments = listSegments(terms, figure);
  const name = findPayee(segments, terms);
  const description = listRemainingTerms(segments, name);
  const payee = formatName(name);
  const amountCents = amount.amountCents && amount.amountCents * (isRefund(terms) ? -1 : 1);
  const categoryId = createCategorizer(books)(payee, joinTerms(description));
  return {
    fields: {
      kind: 'expense',
      amountCents,
      alternativeAmountsCents: listAlternativeAmounts(amount.term, amountCents, categoryId),
      payee,
      categoryId,
      note: formatNote(description),
    },
    termsByRole: { name, figure, description },
  };
}

function interpretIncome(terms: readonly Term[]): Interpretation {
  const { term, amountCents, tipsCents } = findAmount(terms, true);
  const figure = term ? [term] : [];
  const segments = listSegments(terms, figure);
  const name = findPayer(segments, terms);
  const description = listRemainingTerms(segments, name);
  return {
    fields: {
      kind: 'income',
      amountCents,
      tipsCents,
      payee: formatName(name),
      note: formatNote(description),
    },
    termsByRole: { name, figure, description },
  };
}

function interpretTrip(terms: readonly Term[], books: VoiceBooks): Interpretation {
  const { terms: figure, miles: spokenMiles, isRoundTrip, odometer } = findDistance(terms);
  const segments = listSegments(terms, figure);
  const { from, to } = findEnds(segments);
  const name = [...from, ...to];
  const description = listRemainingTerms(segments, name);
  const [fromLabel, toLabel] = [formatLabel(from), formatLabel(to)];
  const knownMiles = findOneWayMiles(books.trips, fromLabel, toLabel);
  const miles = spokenMiles ?? (knownMiles && knownMiles * (isRoundTrip ? 2 : 1));
  const purpose = formatNote(description[0]?.word === 'to' ? description.slice(1) : description);
  return {
    fields: {
      kind: 'trip',
      miles: miles ? roundMiles(miles) : null,
      fromLabel,
      toLabel,
      isRoundTrip,
      odometer,
      purpose: purpose.slice(0, MAX_NAME_LENGTH),
    },
    termsByRole: { name, figure, description },
  };
}

const INTERPRETERS = { expense: interpretExpense, income: interpretIncome, trip: interpretTrip };

function listParts(termsByRole: Record<PhraseRole, Term[]>): PhrasePart[] {
  return Object.entries(termsByRole)
    .flatMap(([role, terms]) => terms.map(({ start, end }) => ({ role: role as PhraseRole, start, end })))
    .sort((left, right) => left.start - right.start);
}

/**
 * Parses the first `MAX_TRANSCRIPT_LENGTH` characters of `transcript`, and never throws. `books` adds the
 * user's names, category rules and earlier trips.
 */
export function parseVoicePhrase(
  transcript: string,
  today: IsoDate,
  books: VoiceBooks = EMPTY_BOOKS,
): ParsedPhrase {
  const terms = applyCorrections(listTerms(transcript.slice(0, MAX_TRANSCRIPT_LENGTH), today, books));
  const { fields, termsByRole } = INTERPRETERS[detectEntryKind(terms)](terms, books);
  const dateTerm = terms.find((term) => term.date);
  // A client whose name is the payee's, or part of it, was paid and was not worked for.
  const clientTerms = fields.kind === 'expense' ? termsByRole.description : terms;
  return {
    ...fields,
    date: dateTerm?.date ?? today,
    clientId: findClientId(books.clients, joinTerms(clientTerms)),
    parts: listParts({ ...termsByRole, date: dateTerm ? [dateTerm] : [] }),
  };
}
