import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { useWriteAction } from '@/components/useWriteAction';
import { useAppStore, usePreference } from '@/store/hooks';
import type { Appearance } from '@/theme/theme';

const OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'Match my phone', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline', tone: 'accent' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline', tone: 'violet' },
];

export function AppearanceRow(): ReactElement {
  const store = useAppStore();
  const runWrite = useWriteAction();
  const appearance = usePreference('appearance');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        tone="neutral"
        title="Appearance"
        subtitle={OPTIONS.find((option) => option.value === appearance)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Appearance"
          options={OPTIONS}
          selectedValue={appearance}
          onSelect={(value) => runWrite(() => store.updatePreferences({ appearance: value }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
