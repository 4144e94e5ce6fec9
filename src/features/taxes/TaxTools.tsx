import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/navigation/hooks';
import { useIsPaid } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';
import { useIsLargeText } from '@/theme/typography';

const TOOLS = [
  { label: 'Quarterlies', icon: 'calendar-outline', route: 'Quarterlies' },
  { label: 'Assets', icon: 'cube-outline', route: 'Assets' },
  { label: 'Home office', icon: 'home-outline', route: 'HomeOffice' },
  { label: 'K-1', icon: 'people-outline', route: 'K1s' },
  { label: '1099s', icon: 'documents-outline', route: 'Reconciliation' },
  { label: 'Clients', icon: 'briefcase-outline', route: 'Clients' },
  { label: 'Compare', icon: 'stats-chart-outline', route: 'YearCompare' },
  { label: 'Export', icon: 'share-outline', route: 'Export' },
] as const;

export function TaxTools(): ReactElement {
  const navigation = useAppNavigation();
  const isPaid = useIsPaid();
  const width = useIsLargeText() ? '50%' : '25%';

  function openTool(route: (typeof TOOLS)[number]['route']): void {
    if (route === 'Export' && !isPaid) navigation.navigate('Paywall', { reason: 'export' });
    else navigation.navigate(route);
  }

  return (
    <Card style={styles.grid}>
      {TOOLS.map(({ label, icon, route }) => (
        <Touchable
          key={route}
          aria-label={label}
          onPress={() => openTool(route)}
          style={[styles.tool, { width }]}
        >
          <Icon name={icon} size={23} color="primary" />
          <Text variant="label" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: 6 },
  tool: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
