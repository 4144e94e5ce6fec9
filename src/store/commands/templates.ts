import { planTemplateDrafts } from '@/domain/ledger/templates';

import type { AppStore } from '../appStore';
import { getEnvelope } from '../persistence/layout';

/** Writes a pending draft for each occurrence that is due, exactly once. It never writes an entry. */
export async function generateTemplateDrafts(store: AppStore): Promise<void> {
  await store.commit(({ books, shards, today }) =>
    planTemplateDrafts(
      books.templates,
      (draftId) => getEnvelope(shards, 'drafts', draftId) !== undefined,
      today,
      store.services.clock.getTime(),
    ),
  );
}
