import { useEffect } from 'react';

import type { AppStore } from '@/store/appStore';
import { generateTemplateDrafts } from '@/store/commands/templates';
import { useAppStore, useCollection, useToday } from '@/store/hooks';
import { useForegroundEffect } from '@/store/useForegroundEffect';

function startGeneration(store: AppStore): void {
  // A failed write leaves the template due, so the next run retries it.
  generateTemplateDrafts(store).catch(() => undefined);
}

/** Drafts what is due at launch, in the foreground, at midnight, and when a template is saved or synced. */
export function useTemplateDrafts(): void {
  const store = useAppStore();
  const today = useToday();
  const templates = useCollection('templates');
  useForegroundEffect(() => startGeneration(store));
  useEffect(() => startGeneration(store), [store, templates, today]);
}
