import type { EntryKind } from '@/domain/ledger/records';
import type { ScreenTable } from '@/navigation/screenTable';

export type TemplatesRoutes = {
  Templates: undefined;
  TemplateForm: { id?: string; entry?: { kind: EntryKind; id: string } } | undefined;
};

export const templatesScreens = {} as ScreenTable<TemplatesRoutes>;
