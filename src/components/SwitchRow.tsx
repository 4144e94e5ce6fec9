import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { ListRow, type RowContentProps } from './ListRow';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the control, so this only draws its state. */
function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primaryFill : colors.controlBorder }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onFill }, thumbStyle]} />
    </View>
  );
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      titleVariant={rowProps.icon ? 'bodyStrong' : 'bodyMedium'}
      onPress={() => onChange(!isOn)}
      accessibility={{
        role: 'switch',
        'aria-checked': isOn,
        'aria-label': rowProps.title,
        accessibilityHint: rowProps.subtitle,
      }}
      trailing={<SwitchMark isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 30 + THUMB_TRAVEL, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
