import { useState, type ReactElement } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useShowToast } from '@/components/overlays';
import { useShowUndoToast } from '@/components/useWriteAction';
import { createExpensePayload } from '@/domain/ledger/drafts';
import { findEntry, toProposal } from '@/domain/ledger/entries';
import { MAX_NAME_LENGTH } from '@/domain/ledger/limits';
import type { EntryProposal, Template } from '@/domain/ledger/records';
import {
  createTemplateFormSchema,
  toTemplate,
  toTemplateFormValues,
  type TemplateFormValues,
} from '@/domain/ledger/templateForm';
import { findFirstRepeatDate, findSourceTemplate } from '@/domain/ledger/templates';
import { describeProposal } from '@/features/entries/describeProposal';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { AppRoutes } from '@/navigation/routes';
import type { AppStore } from '@/store/appStore';
import { removeRecord, saveRecord } from '@/store/commands/records';
import { useAppStore, useToday } from '@/store/hooks';

import type { TemplateFormMode } from './ScheduleFields';
import { TemplateFields } from './TemplateFields';

interface FormSubject {
  mode: TemplateFormMode;
  template: Template;
}

function findSubject(store: AppStore, params: AppRoutes['TemplateForm']): FormSubject {
  const { books, today } = store.getState();
  // An entry that a template proposed opens that template, since a second one would propose it twice.
  const storedTemplate =
    books.templates.get(params?.id ?? '') ?? findSourceTemplate(books.templates, params?.entry?.id ?? '');
  if (storedTemplate) return { mode: 'edit', template: storedTemplate };

  const entry = params?.entry && findEntry(books, params.entry.kind, params.entry.id);
  const proposal: EntryProposal = entry
    ? toProposal(books.payers, entry)
    : { kind: 'expense', payload: createExpensePayload(today) };
  const schedule = { frequency: 'monthly', anchorDate: proposal.payload.date } as const;
  const nextDate = entry ? findFirstRepeatDate(schedule, today) : today;
  return {
    mode: entry ? 'repeat' : 'new',
    template: { ...proposal, ...schedule, id: store.services.createId(), name: '', nextDate, isActive: true },
  };
}

export function TemplateFormScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const params = useRouteParams<'TemplateForm'>();
  const today = useToday();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const [{ mode, template }] = useState(() => findSubject(store, params));

  async function saveTemplate(values: TemplateFormValues): Promise<void> {
    const editedTemplate = toTemplate(values);
    const { isActive, nextDate } = editedTemplate;
    const name =
      editedTemplate.name ||
      describeProposal(store.getState().books, editedTemplate).title.slice(0, MAX_NAME_LENGTH);
    const undo = await saveRecord(store, 'templates', { ...editedTemplate, name });
    navigation.goBack();
    if (isActive && nextDate <= today) {
      // Undo is not offered, because it would leave the drafts that this save generates.
      const reviewAction = { label: 'Review', onPress: () => navigation.navigate('Drafts') };
      showToast({ message: `${name} saved, and due now`, actions: [reviewAction] });
    } else {
      showUndoToast(`${name} ${isActive ? 'saved' : 'paused'}`, undo);
    }
  }

  async function deleteTemplate(): Promise<void> {
    const undo = await removeRecord(store, 'templates', template.id);
    navigation.goBack();
    showUndoToast(`${template.name} no longer repeats`, undo);
  }

  return (
    <FormScreen
      title={mode === 'edit' ? 'Edit recurring entry' : 'New recurring entry'}
      initialValues={toTemplateFormValues(template, today)}
      schema={createTemplateFormSchema(today)}
      submitLabel="Save recurring entry"
      onSubmit={saveTemplate}
      deleteAction={
        mode === 'edit' ? { label: 'Delete recurring entry', onDelete: deleteTemplate } : undefined
      }
      footnote="You confirm each one before it counts."
    >
      <TemplateFields mode={mode} />
    </FormScreen>
  );
}
