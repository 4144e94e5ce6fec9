import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { LEVEL_COUNT } from './useRecording';

const BAR_WIDTH = 5;
const MAX_BAR_HEIGHT = 48;
const TRANSITION_MS = 100;

function LevelBar({ levels, index }: { levels: SharedValue<number[]>; index: number }): ReactElement {
  // The bars taper toward both ends.
  const range = (MAX_BAR_HEIGHT - BAR_WIDTH) * Math.sin((Math.PI * (index + 1)) / (LEVEL_COUNT + 1));
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(BAR_WIDTH + range * (levels.get()[index] ?? 0), { duration: TRANSITION_MS }),
  }));
  return <Animated.View style={[useStyles().bar, heightStyle]} />;
}

export function LevelMeter({ levels }: { levels: SharedValue<number[]> }): ReactElement {
  return (
    <View aria-hidden style={useStyles().meter}>
      {Array.from({ length: LEVEL_COUNT }, (_, index) => (
        <LevelBar key={index} levels={levels} index={index} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  meter: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bar: { width: BAR_WIDTH, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
