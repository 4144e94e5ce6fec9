import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { YearSelector } from './YearSelector';

/** For the header of a pushed `Screen`, whose own padding is narrower than the content's gutter. */
export function HeaderYearSelector(): ReactElement {
  return (
    <View style={{ marginRight: SPACING.md }}>
      <YearSelector />
    </View>
  );
}
