import type { IsoDate, Timestamp } from '../dates';
import { applyRatio, sumBy, type Cents } from '../money';
import type { Books } from './books';
import { putRecord, type Change } from './changes';
import { createDraft } from './drafts';
import type { EntryDraft, EntryProposal, Template, TemplateFrequency } from './records';
import { findOccurrenceAfter, findOccurrenceFrom, listDueDates, type Schedule } from './templateSchedule';

/** The same on every device, so that two phones which generate one occurrence merge it as one draft. */
const GENERATED_CHANGE_ID = 'generated';

const YEARLY_COUNTS: Record<TemplateFrequency, number> = { weekly: 52, monthly: 12, quarterly: 4 };

function getOccurrenceId(templateId: string, dueDate: IsoDate): string {
  return `template-${templateId}-${dueDate}`;
}

/** Returns the template that proposed the entry `entryId`, unless it was deleted. */
export function findSourceTemplate(templates: Books['templates'], entryId: string): Template | undefined {
  return templates.get(/^template-(.+)-\d{4}-\d\d-\d\d$/.exec(entryId)?.[1] ?? '');
}

/** Returns `proposal` on `date`, without the facts that belong to a single occurrence. */
export function copyProposal(proposal: EntryProposal, date: IsoDate): EntryProposal {
  switch (proposal.kind) {
    case 'expense':
      return { kind: 'expense', payload: { ...proposal.payload, date, receiptId: null, importHash: null } };
    case 'income':
      return {
        kind: 'income',
        payload: { ...proposal.payload, date, tipsCents: 0, form1099Status: null, importHash: null },
      };
    case 'trip':
      return { kind: 'trip', payload: { ...proposal.payload, date, odometer: null } };
  }
}

/** The first occurrence that neither repeats the entry dated `anchorDate` nor is in the past. */
export function findFirstRepeatDate(schedule: Schedule, today: IsoDate): IsoDate {
  return schedule.anchorDate < today
    ? findOccurrenceFrom(schedule, today)
    : findOccurrenceAfter(schedule, schedule.anchorDate);
}

/** The date on which `template` would next be due. A paused template skips the occurrences that it missed. */
export function getUpcomingDate(template: Template, today: IsoDate): IsoDate {
  return template.isActive || template.nextDate >= today
    ? template.nextDate
    : findOccurrenceFrom(template, today);
}

function createOccurrenceDraft(template: Template, dueDate: IsoDate, now: Timestamp): EntryDraft {
  return createDraft(
    getOccurrenceId(template.id, dueDate),
    { ...copyProposal(template, dueDate), source: 'template', sourceText: template.name },
    now,
  );
}

/**
 * Plans one pending draft per due occurrence, and then each template's next date. A failure between the two
 * is safe: `wasGenerated` must be true for every draft id that was ever stored, including a deleted one.
 */
export function planTemplateDrafts(
  templates: Books['templates'],
  wasGenerated: (draftId: string) => boolean,
  today: IsoDate,
  now: Timestamp,
): Change[] {
  const dueTemplates = [...templates.values()].filter(
    ({ isActive, nextDate }) => isActive && nextDate <= today,
  );
  const drafts = dueTemplates
    .flatMap((template) =>
      listDueDates(template, today).map((date) => createOccurrenceDraft(template, date, now)),
    )
    .filter((draft) => !wasGenerated(draft.id));
  return [
    ...drafts.map((draft) => putRecord('drafts', draft, GENERATED_CHANGE_ID)),
    ...dueTemplates.map((template) =>
      putRecord('templates', { ...template, nextDate: findOccurrenceAfter(template, today) }),
    ),
  ];
}

/** Active templates by next date, then paused ones by name. */
export function sortTemplates(templates: Iterable<Template>): Template[] {
  return [...templates].sort(
    (left, right) =>
      Number(right.isActive) - Number(left.isActive) ||
      (left.isActive ? left.nextDate.localeCompare(right.nextDate) : 0) ||
      left.name.localeCompare(right.name),
  );
}

/** What the active templates of `kind` come to in an average month. */
export function computeMonthlyAverage(templates: readonly Template[], kind: 'expense' | 'income'): Cents {
  const yearlyCents = sumBy(templates, (template) =>
    template.isActive && template.kind === kind
      ? (template.payload.amountCents ?? 0) * YEARLY_COUNTS[template.frequency]
      : 0,
  );
  return applyRatio(yearlyCents, 1, 12);
}
