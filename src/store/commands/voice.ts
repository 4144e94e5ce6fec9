import { parseVoicePhrase } from '@/domain/capture/voice/parseVoicePhrase';
import { createVoiceDraft } from '@/domain/capture/voice/voiceDraft';
import { putRecord } from '@/domain/ledger/changes';
import { createDraft } from '@/domain/ledger/drafts';
import { getRemainingQuota, planQuotaUse } from '@/domain/ledger/plans';

import type { AppStore } from '../appStore';

/** Only `saved` writes anything. `empty` is a transcript with no recognized part, such as "um". */
export type VoiceCaptureResult = 'saved' | 'empty' | 'overLimit';

/**
 * Stores `transcript` as the pending draft `draftId` and counts one voice capture. After a failed write, a retry
 * with the same `draftId` replaces the draft if it was stored.
 */
export async function captureVoicePhrase(
  store: AppStore,
  draftId: string,
  transcript: string,
): Promise<VoiceCaptureResult> {
  let result: VoiceCaptureResult = 'overLimit';
  await store.commit(({ books, preferences, today }) => {
    const now = store.services.clock.getTime();
    if (getRemainingQuota(books, preferences.entitlement, 'voiceCaptures', now) === 0) return [];
    const phrase = parseVoicePhrase(transcript, today, books);
    result = phrase.parts.length > 0 ? 'saved' : 'empty';
    if (result === 'empty') return [];
    return [
      putRecord('drafts', createDraft(draftId, createVoiceDraft(transcript, phrase), now)),
      planQuotaUse(books, 'voiceCaptures', 1, now),
    ];
  });
  return result;
}
