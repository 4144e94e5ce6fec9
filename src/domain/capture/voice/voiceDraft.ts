import type { ParsedPhrase } from './parseVoicePhrase';
import { formatInteger } from '../../format';
import {
  createExpensePayload,
  createIncomePayload,
  createTripPayload,
  type NewDraft,
} from '../../ledger/drafts';
import { MAX_TRANSCRIPT_LENGTH } from '../../ledger/limits';

/** Returns a message for the user when `transcript` cannot become a draft, otherwise null. */
export function getTranscriptError(transcript: string): string | null {
  const { length } = transcript.trim();
  if (length === 0) return 'Type an expense, a trip or income.';
  return length > MAX_TRANSCRIPT_LENGTH
    ? `A phrase can be at most ${formatInteger(MAX_TRANSCRIPT_LENGTH)} characters.`
    : null;
}

export function createVoiceDraft(transcript: string, phrase: ParsedPhrase): NewDraft {
  const { date, clientId } = phrase;
  const details = { source: 'voice', sourceText: transcript } as const;
  switch (phrase.kind) {
    case 'expense': {
      const { amountCents, payee, categoryId, note, alternativeAmountsCents } = phrase;
      const payload = createExpensePayload(date, { amountCents, payee, categoryId, note, clientId });
      // The spoken amount is listed too, so that the user can switch back to it.
      const alternatives = amountCents !== null &&
        alternativeAmountsCents.length > 0 && {
          alternativeAmountsCents: [amountCents, ...alternativeAmountsCents],
        };
      return { ...details, ...alternatives, kind: 'expense', payload };
    }
    case 'income': {
      const { amountCents, tipsCents, payee: payerName, note } = phrase;
      const payload = createIncomePayload(date, { amountCents, tipsCents, payerName, note, clientId });
      return { ...details, kind: 'income', payload };
    }
    case 'trip': {
      const { miles, fromLabel, toLabel, isRoundTrip, odometer, purpose } = phrase;
      const payload = createTripPayload(date, {
        miles,
        fromLabel,
        toLabel,
        isRoundTrip,
        odometer,
        purpose,
        clientId,
      });
      return { ...details, kind: 'trip', payload };
    }
  }
}
