import type { VoiceBooks } from './knownNames';
import { listRecentPayees, listRecentPlaces } from '../../ledger/recents';

/** Apple documents a limit of 100 contextual strings. */
const MAX_HINT_COUNT = 100;

/** Returns the user's names for the recognizer to favor. The lists alternate, so that each has a share of the limit. */
export function listRecognitionHints(books: VoiceBooks): string[] {
  const nameLists = [
    listRecentPayees(books.expenses),
    [...books.clients.values()].map((client) => client.name),
    listRecentPlaces(books.trips),
    [...books.payers.values()].map((payer) => payer.name),
  ];
  const names = Array.from({ length: MAX_HINT_COUNT }, (_, index) =>
    nameLists.flatMap((list) => list[index] ?? []),
  );
  return [...new Set(names.flat())].slice(0, MAX_HINT_COUNT);
}
