import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useWriteAction } from '@/components/useWriteAction';
import { updateProfile } from '@/store/commands/records';
import { useAppStore, useProfile } from '@/store/hooks';

export function BonusSwitch({ year }: { year: number }): ReactElement {
  const store = useAppStore();
  const runWrite = useWriteAction();
  return (
    <SwitchRow
      title={`Bonus depreciation for ${year}`}
      subtitle={`A larger first-year federal deduction for all your ${year} assets`}
      isOn={useProfile(year).usesBonusDepreciation}
      onChange={(usesBonusDepreciation) =>
        runWrite(() => updateProfile(store, year, { usesBonusDepreciation }))
      }
    />
  );
}
