import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { getCategory } from '@/domain/ledger/categories';
import type { Cents } from '@/domain/money';
import { useCollection } from '@/store/hooks';

import { useSuggestion } from './useSuggestions';

interface SuggestionChipProps {
  description: string;
  amountCents: Cents | null;
  /** The category that the form has now. A suggestion of the same one is not shown. */
  categoryId: string | null;
  onAccept: (categoryId: string) => void;
}

export function SuggestionChip({
  description,
  amountCents,
  categoryId,
  onAccept,
}: SuggestionChipProps): ReactElement | null {
  const suggestion = useSuggestion(description, amountCents);
  const userCategories = useCollection('categories');
  if (!suggestion || suggestion.categoryId === categoryId) return null;
  const { name } = getCategory(userCategories, suggestion.categoryId);
  return (
    <Notice
      tone="violet"
      icon="sparkles-outline"
      title="AI suggestion"
      message={suggestion.reason}
      actions={[{ label: `Use ${name}`, onPress: () => onAccept(suggestion.categoryId) }]}
    />
  );
}
