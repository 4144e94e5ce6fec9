import type { EntryKind } from '@/domain/ledger/records';
import type { ScreenTable } from '@/navigation/screenTable';

import { TemplateFormScreen } from './TemplateFormScreen';
import { TemplatesScreen } from './TemplatesScreen';

export type TemplatesRoutes = {
  Templates: undefined;
  /** `id` names a template to edit, and `entry` an entry to repeat. Without either the form starts empty. */
  TemplateForm: { id?: string; entry?: { kind: EntryKind; id: string } } | undefined;
};

export const templatesScreens: ScreenTable<TemplatesRoutes> = {
  Templates: { component: TemplatesScreen },
  TemplateForm: { component: TemplateFormScreen, isModal: true },
};
