import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';
import { useIsLargeText } from '@/theme/typography';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToastContent {
  message: string;
  isError?: boolean;
  actions?: readonly Action[];
}

const VISIBLE_DURATION_MS = 6000;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 96;
const LARGE_TEXT_BOTTOM_OFFSET = 160;

export function Toast({
  message,
  isError,
  actions = [],
  onDismiss,
}: ToastContent & { onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = useIsLargeText() ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismiss(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View style={[styles.anchor, { bottom: insets.bottom + bottomOffset }]}>
      <Animated.View entering={FadeInDown.duration(180)} style={styles.toast}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'toastNegative' : 'toastPositive'}
        />
        <Text color="onFill" numberOfLines={4} style={styles.message} onPress={onDismiss} role="alert">
          {message}
        </Text>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              style={styles.action}
              onPress={() => {
                onDismiss();
                onPress();
              }}
            >
              <Text variant="bodyStrong" color="toastAction">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flexGrow: 1, flexBasis: 110, marginVertical: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.lg },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
