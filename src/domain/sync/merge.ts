// The conflict rule, shared by sync and by restoring a backup.
import { computeDigest, stringifyCanonically } from '../hash';
import {
  ADVANCE_ID_PREFIX,
  DEFAULT_UPDATED_AT,
  includesVersion,
  listExclusiveChangeIds,
  type Version,
} from './envelope';
import type { CollectionName, ConflictDraft, Draft, Template, UsageCounter } from '../ledger/records';

export interface Merge {
  version: Version;
  /** The losing copy, to be stored under `drafts`. Its id is the same on every device. */
  conflictDraft?: { id: string; version: Version };
}

const DRAFT_STATUS_RANKS: Record<Draft['status'], number> = { pending: 0, discarded: 1, confirmed: 2 };

/** Whether the user made an edit in `version` that `other` lacks. */
function hasExclusiveEdit(version: Version, other: Version): boolean {
  return listExclusiveChangeIds(version, other).some((changeId) => !changeId.startsWith(ADVANCE_ID_PREFIX));
}

function isDefaultProfile(collection: CollectionName, version: Version): boolean {
  return collection === 'profile' && version.updatedAt === DEFAULT_UPDATED_AT;
}

function getDraftRank(version: Version): number {
  // Only a discarded draft is ever deleted.
  return DRAFT_STATUS_RANKS[version.deleted ? 'discarded' : (version.data as Draft).status];
}

function isIncomingWinner(collection: CollectionName, existing: Version, incoming: Version): boolean {
  const editDifference =
    Number(hasExclusiveEdit(incoming, existing)) - Number(hasExclusiveEdit(existing, incoming));
  const rankDifference = collection === 'drafts' ? getDraftRank(incoming) - getDraftRank(existing) : 0;
  return (editDifference || rankDifference || incoming.updatedAt - existing.updatedAt) > 0;
}

/** Counts and a template's next date are not user edits, so they merge by maximum. */
function mergeData(collection: CollectionName, winner: Version, loser: Version): object {
  if (winner.deleted || loser.deleted) return winner.data;
  if (collection === 'counters') {
    const [kept, lost] = [winner.data as UsageCounter, loser.data as UsageCounter];
    return {
      ...kept,
      expensesConfirmed: Math.max(kept.expensesConfirmed, lost.expensesConfirmed),
      voiceCaptures: Math.max(kept.voiceCaptures, lost.voiceCaptures),
    };
  }
  if (collection === 'templates') {
    const [kept, lost] = [winner.data as Template, loser.data as Template];
    const hasSameSchedule = kept.anchorDate === lost.anchorDate && kept.frequency === lost.frequency;
    return hasSameSchedule && lost.nextDate > kept.nextDate ? { ...kept, nextDate: lost.nextDate } : kept;
  }
  if (isDefaultProfile(collection, winner)) {
    // Both are onboarding answers, and a prior-year amount that one phone skipped is not a reason to lose it.
    const answeredFields = Object.entries(winner.data).filter(([, value]) => value !== null);
    return { ...loser.data, ...Object.fromEntries(answeredFields) };
  }
  return winner.data;
}

function stringifyUserFields(version: Version): string {
  return stringifyCanonically({ ...version.data, confirmedAt: null, createdAt: null, nextDate: null });
}

function isLoserWorthKeeping(collection: CollectionName, winner: Version, loser: Version): boolean {
  if (loser.deleted || collection === 'counters' || isDefaultProfile(collection, loser)) return false;
  if (!hasExclusiveEdit(loser, winner)) return false;
  if (collection === 'drafts' && getDraftRank(winner) > DRAFT_STATUS_RANKS.pending) return false;
  return stringifyUserFields(winner) !== stringifyUserFields(loser);
}

/** Merges two versions of the record `collection/id`. A tie goes to `existing`. */
export function mergeVersions(
  collection: CollectionName,
  id: string,
  existing: Version | undefined,
  incoming: Version,
): Merge {
  if (existing && includesVersion(existing, incoming)) return { version: existing };
  if (!existing || includesVersion(incoming, existing)) return { version: incoming };

  const [winner, loser] = isIncomingWinner(collection, existing, incoming)
    ? [incoming, existing]
    : [existing, incoming];
  const changeIds = [...new Set([...existing.changeIds, ...incoming.changeIds])].sort();
  const { deleted, updatedAt } = winner;
  const version = { data: mergeData(collection, winner, loser), deleted, updatedAt, changeIds };
  if (!isLoserWorthKeeping(collection, winner, loser)) return { version };

  const draft = {
    id: `conflict-${computeDigest([collection, id, ...changeIds].join(' '))}`,
    kind: 'conflict',
    payload: { collection, record: loser.data },
    status: 'pending',
    createdAt: updatedAt,
    discardedAt: null,
  } as ConflictDraft;
  return {
    version,
    conflictDraft: {
      id: draft.id,
      version: { data: draft, deleted: false, updatedAt, changeIds: ['generated'] },
    },
  };
}
