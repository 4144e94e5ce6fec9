import * as fc from 'fast-check';

import { applyChange, applyRemoteVersion } from './envelope';
import { mergeVersions } from './merge';
import { isValidVersion } from './validation';
import { buildExpense, buildExpenseDraft } from '../../../dev/sampleBooks/builders';
import { deleteRecord, putRecord } from '../ledger/changes';
import { createExpensePayload } from '../ledger/drafts';
import { createProfile } from '../ledger/profile';

const EXPENSE = buildExpense({ id: 'x' });

/** A version that extends the shared change id "base". Null data is a tombstone. */
function buildVersion(data, updatedAt, ...changeIds) {
  return { data: data ?? {}, deleted: data === null, updatedAt, changeIds: ['base', ...changeIds] };
}

describe('mergeVersions', () => {
  const earlier = buildVersion({ ...EXPENSE, note: 'earlier' }, 10, 'a');
  const later = buildVersion({ ...EXPENSE, note: 'later' }, 20, 'b');

  test('a version that includes the other wins whatever the clocks say', () => {
    const descendant = buildVersion(EXPENSE, 5, 'b', 'c');

    expect(mergeVersions('expenses', 'x', later, descendant)).toEqual({ version: descendant });
    expect(mergeVersions('expenses', 'x', descendant, later)).toEqual({ version: descendant });
  });

  test('the later of two concurrent edits wins, and the other becomes a valid pending draft', () => {
    const { version, conflictDraft } = mergeVersions('expenses', 'x', later, earlier);

    expect(version).toEqual({ ...later, changeIds: ['a', 'b', 'base'] });
    expect(conflictDraft.version.data).toMatchObject({
      kind: 'conflict',
      status: 'pending',
      payload: { collection: 'expenses', record: { id: 'x', note: 'earlier' } },
    });
    expect(isValidVersion('drafts', conflictDraft.id, conflictDraft.version)).toBe(true);
  });

  test('a tie goes to the existing version', () => {
    expect(mergeVersions('expenses', 'x', earlier, { ...later, updatedAt: 10 }).version.data.note).toBe(
      'earlier',
    );
  });

  test('a later delete wins and keeps the edit as a draft', () => {
    const { version, conflictDraft } = mergeVersions('expenses', 'x', earlier, buildVersion(null, 20, 'b'));

    expect([version.deleted, conflictDraft.version.data.payload.record.note]).toEqual([true, 'earlier']);
  });

  test.each([
    ['an earlier delete', buildVersion(null, 10, 'a')],
    ['a copy that differs only in confirmedAt', buildVersion({ ...later.data, confirmedAt: 1 }, 10, 'a')],
  ])('%s loses with no draft', (_name, loser) => {
    expect(mergeVersions('expenses', 'x', later, loser)).toEqual({
      version: { ...later, changeIds: ['a', 'b', 'base'] },
    });
  });

  test.each([
    ['confirmed', 'discarded'],
    ['confirmed', 'pending'],
    ['discarded', 'pending'],
  ])('a %s draft beats a later %s one, with no conflict draft', (winningStatus, losingStatus) => {
    const winner = buildVersion(buildExpenseDraft({}, { id: 'x', status: winningStatus }), 10, 'a');
    const loser = buildVersion(
      buildExpenseDraft({ note: 'edit' }, { id: 'x', status: losingStatus }),
      20,
      'b',
    );

    const merge = mergeVersions('drafts', 'x', loser, winner);

    expect([merge.version.data.status, merge.conflictDraft]).toEqual([winningStatus, undefined]);
  });

  test('counters merge by maximum, with no draft', () => {
    const first = buildVersion({ id: '2027-01', expensesConfirmed: 7, voiceCaptures: 1 }, 10, 'a');
    const second = buildVersion({ id: '2027-01', expensesConfirmed: 2, voiceCaptures: 4 }, 20, 'b');

    const { version, conflictDraft } = mergeVersions('counters', '2027-01', first, second);

    expect([version.data, conflictDraft]).toEqual([
      { id: '2027-01', expensesConfirmed: 7, voiceCaptures: 4 },
      undefined,
    ]);
  });

  test('between two onboarding profiles, a prior-year amount that only the loser has is kept', () => {
    const existing = buildVersion(createProfile(2026, { filingStatus: 'head_of_household' }), 0, 'a');
    const incoming = buildVersion(createProfile(2026, { priorYearTaxCents: 800_000 }), 0, 'b');

    const { version, conflictDraft } = mergeVersions('profile', '2026', existing, incoming);

    expect(version.data).toEqual(
      createProfile(2026, { filingStatus: 'head_of_household', priorYearTaxCents: 800_000 }),
    );
    expect(conflictDraft).toBeUndefined();
  });

  test('with distinct times the result is the same in either order, and merging again changes nothing', () => {
    const contentArbitrary = fc.option(fc.constantFrom('p', 'q').map((note) => ({ ...EXPENSE, note })));
    const idsArbitrary = fc.subarray(['a', 'b', 'c']);
    fc.assert(
      fc.property(
        contentArbitrary,
        idsArbitrary,
        contentArbitrary,
        idsArbitrary,
        (leftData, leftIds, rightData, rightIds) => {
          fc.pre(leftIds.join() !== rightIds.join());
          const [left, right] = [
            buildVersion(leftData, 10, ...leftIds),
            buildVersion(rightData, 20, ...rightIds),
          ];
          const merge = mergeVersions('expenses', 'x', left, right);

          expect(mergeVersions('expenses', 'x', right, left)).toEqual(merge);
          expect(mergeVersions('expenses', 'x', merge.version, left)).toEqual({ version: merge.version });
        },
      ),
    );
  });
});

describe('a template whose next date one phone advanced later', () => {
  const template = {
    id: 'rent',
    name: 'Rent',
    kind: 'expense',
    payload: createExpensePayload('2026-12-01'),
    frequency: 'monthly',
    anchorDate: '2026-12-01',
    nextDate: '2027-01-01',
    isActive: true,
  };
  const applyToTemplate = (change, now, changeId) =>
    applyChange({ pending: buildVersion(template, 1) }, change, now, () => changeId).pending;
  const advanced = applyToTemplate(putRecord('templates', { ...template, nextDate: '2027-02-01' }), 20, 'b');

  test('keeps the other phone’s edit and the advanced date, with no draft', () => {
    const edited = applyToTemplate(putRecord('templates', { ...template, name: 'Studio' }), 10, 'a');

    const { version, conflictDraft } = mergeVersions('templates', 'rent', advanced, edited);

    expect([version.data.name, version.data.nextDate, conflictDraft]).toEqual([
      'Studio',
      '2027-02-01',
      undefined,
    ]);
  });

  test('stays deleted when the other phone deleted it, even with a clock that is behind', () => {
    const deleted = applyToTemplate(deleteRecord('templates', 'rent'), 0, 'a');

    const { version, conflictDraft } = mergeVersions('templates', 'rent', advanced, deleted);

    expect([version.deleted, conflictDraft]).toEqual([true, undefined]);
  });

  test('takes the later date when both phones advanced it', () => {
    const further = applyToTemplate(putRecord('templates', { ...template, nextDate: '2027-03-01' }), 10, 'a');

    expect(mergeVersions('templates', 'rent', advanced, further).version.data.nextDate).toBe('2027-03-01');
  });
});

describe('applyChange', () => {
  const change = putRecord('expenses', EXPENSE, 'deterministic');

  test('a first write takes the deterministic change id', () => {
    expect(applyChange(undefined, change, 10, () => 'random').pending.changeIds).toEqual(['deterministic']);
  });

  test('a write over a tombstone appends a random change id, so it is not mistaken for the first', () => {
    const envelope = { pending: buildVersion(null, 5) };

    expect(applyChange(envelope, change, 10, () => 'random').pending.changeIds).toEqual(['base', 'random']);
  });
});

describe('applyRemoteVersion', () => {
  const pending = buildVersion(EXPENSE, 10, 'a');

  test('drops a pending version that the cloud includes', () => {
    const remote = { ...buildVersion(EXPENSE, 20, 'a', 'b'), sequence: 2 };

    expect(applyRemoteVersion({ pending }, remote)).toEqual({ remote });
  });

  test('keeps a pending version that the cloud lacks', () => {
    const remote = { ...buildVersion(EXPENSE, 20, 'b'), sequence: 2 };

    expect(applyRemoteVersion({ pending }, remote)).toEqual({ remote, pending });
  });

  test('ignores a version that arrives after a later one', () => {
    const envelope = { remote: { ...buildVersion(EXPENSE, 20, 'a', 'b'), sequence: 2 } };

    expect(applyRemoteVersion(envelope, { ...pending, sequence: 1 })).toBe(envelope);
  });
});
