import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';
import { useIsLargeText } from '@/theme/typography';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" style={[styles.track, isLargeText && styles.wrapped]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isLargeText && styles.wrappedSegment, isSelected && styles.selected]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceInset,
  },
  wrapped: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    minHeight: 36,
    borderRadius: 11,
    justifyContent: 'center',
  },
  wrappedSegment: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
  label: { fontSize: 14 },
}));
