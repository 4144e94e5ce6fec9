import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Caption, Text } from '@/components/Text';
import { DARK_COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { useIsLargeText } from '@/theme/typography';

function LinkTile({ label, icon }: { label: string; icon: IconName }): ReactElement {
  return (
    <View style={styles.linkTile}>
      <Icon name={icon} color="onSummary" />
      <Text variant="label" color="onSummary">
        {label}
      </Text>
    </View>
  );
}

/** A drawing of the native widget, which has the dark scheme's colors in both schemes. */
export function WidgetPreview(): ReactElement {
  const isLargeText = useIsLargeText();
  const halfStyle = !isLargeText && styles.half;
  return (
    <View
      accessible
      role="img"
      aria-label="The widget, with buttons for Voice, Scan, Trip, Expense and Income"
    >
      <LinearGradient
        colors={[DARK_COLORS.summaryStart, DARK_COLORS.summaryEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.widget, !isLargeText && styles.row]}
      >
        <View style={halfStyle}>
          <View style={styles.voiceTile}>
            <Icon name="mic" size={30} color="onFill" />
            <View>
              <Text variant="heading" color="onFill">
                Voice
              </Text>
              <Caption color="onFill">Say it, then confirm</Caption>
            </View>
          </View>
        </View>
        <View style={[styles.grid, halfStyle]}>
          <View style={styles.row}>
            <LinkTile label="Scan" icon="scan-outline" />
            <LinkTile label="Trip" icon="car-outline" />
          </View>
          <View style={styles.row}>
            <LinkTile label="Expense" icon="receipt-outline" />
            <LinkTile label="Income" icon="wallet-outline" />
          </View>
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.summary,
    borderWidth: 1,
    borderColor: DARK_COLORS.summaryBorder,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  half: { flex: 1 },
  grid: { gap: SPACING.sm },
  voiceTile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: DARK_COLORS.primaryFill,
  },
  linkTile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: DARK_COLORS.summaryDivider,
  },
});
