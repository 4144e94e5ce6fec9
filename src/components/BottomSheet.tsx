import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { IconButton } from './Button';
import { useHiddenBackground } from './overlays';
import { Text } from './Text';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

const DISMISS_DRAG_DISTANCE = 80;

function SheetLayout({ title, onClose, children, footer }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DRAG_DISTANCE ? onClose() : dragOffset.set(withTiming(0)),
    );

  return (
    <View style={StyleSheet.absoluteFill} role="dialog" aria-label={title} onAccessibilityEscape={onClose}>
      <Animated.View entering={FadeIn.duration(180)} style={[StyleSheet.absoluteFill, styles.scrim]}>
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View entering={SlideInDown.duration(220)} style={styles.frame}>
          <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header} collapsable={false}>
                <View style={styles.handle} />
                <Text role="heading" variant="subtitle" maxFontSizeMultiplier={1.5} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" variant="secondary" isRound onPress={onClose} />
              </View>
            </GestureDetector>
            <ScrollView
              style={styles.body}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.content}>{footer}</View> : null}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * Open for as long as it is mounted. `children` render at the app's root, outside any Formik or screen
 * context, so a component with a text input keeps that state inside `children`.
 */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  const close = useEffectEvent(props.onClose);
  useHiddenBackground();

  // A link or a reminder can open another screen while the sheet is up.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <SheetLayout {...props} />
    </Portal>
  );
}

/** Cancels the sheet's padding for a `RowGroup`, whose rows have their own. */
export const SHEET_ROWS_STYLE = { marginHorizontal: -SPACING.lg };

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  frame: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: 20,
    paddingBottom: SPACING.xs,
  },
  handle: {
    position: 'absolute',
    top: SPACING.sm,
    left: '50%',
    width: 36,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  title: { flex: 1 },
  body: { flexGrow: 0 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.md },
}));
