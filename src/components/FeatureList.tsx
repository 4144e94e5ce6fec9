import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import type { IconStyle } from './Icon';
import { RowContent } from './ListRow';

export interface Feature extends IconStyle {
  title: string;
  subtitle: string;
}

/** Icon rows with no card, for introducing a screen. */
export function FeatureList({ features }: { features: readonly Feature[] }): ReactElement {
  return (
    <View style={{ gap: SPACING.lg }}>
      {features.map((feature) => (
        <RowContent key={feature.title} {...feature} />
      ))}
    </View>
  );
}
