import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStylesHook } from '@/theme/theme';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, { selected: IconName; unselected: IconName }> = {
  Dashboard: { selected: 'home', unselected: 'home-outline' },
  Ledger: { selected: 'list', unselected: 'list-outline' },
  Taxes: { selected: 'pie-chart', unselected: 'pie-chart-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

/** Unlike the default bar, this one grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[name as keyof TabRoutes][isSelected ? 'selected' : 'unselected']}
              size={25}
              color={color}
            />
            <Text variant="label" color={color} maxFontSizeMultiplier={1.25} style={styles.label}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  label: { fontSize: 11 },
}));
