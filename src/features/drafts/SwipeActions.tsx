import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconTile } from '@/components/Icon';

const SWIPE_THRESHOLD = 88;

/** Swiping right confirms and swiping left discards. The card has a button for each. */
export function SwipeActions({
  onConfirm,
  onDiscard,
  children,
}: {
  onConfirm: () => void;
  onDiscard: () => void;
  children: ReactNode;
}): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function runAction(direction: SwipeDirection): void {
    // The list reuses this view for another draft, and a draft that needs details stays in the list.
    swipeableRef.current?.reset();
    if (direction === SwipeDirection.RIGHT) onConfirm();
    else onDiscard();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      onSwipeableOpen={runAction}
      renderLeftActions={() => (
        <View style={styles.action}>
          <IconTile icon="checkmark" tone="positive" size={56} />
        </View>
      )}
      renderRightActions={() => (
        <View style={styles.action}>
          <IconTile icon="trash-outline" tone="negative" size={56} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: SWIPE_THRESHOLD, alignItems: 'center', justifyContent: 'center' },
});
