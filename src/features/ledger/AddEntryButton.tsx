import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/Button';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { ENTRY_KINDS } from '@/features/entries/entryKinds';
import { useAppNavigation } from '@/navigation/hooks';

type AddRoute = 'ExpenseForm' | 'IncomeForm' | 'TripForm' | 'Voice' | 'Scan' | 'BankImport' | 'Templates';

const OPTIONS: Option<AddRoute>[] = [
  ...Object.values(ENTRY_KINDS).map(({ formRoute, label, icon, tone }) => ({
    value: formRoute,
    label,
    icon,
    tone,
  })),
  { value: 'Voice', label: 'Say it', icon: 'mic-outline' },
  { value: 'Scan', label: 'Scan a receipt', icon: 'scan-outline', tone: 'violet' },
  { value: 'BankImport', label: 'Import a bank file', icon: 'document-text-outline', tone: 'violet' },
  { value: 'Templates', label: 'Recurring entries', icon: 'calendar-outline', tone: 'violet' },
];

export function AddEntryButton(): ReactElement {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="add" label="Add an entry" variant="primary" isRound onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title="Add to your books"
          options={OPTIONS}
          onSelect={(route) => navigation.navigate(route)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
