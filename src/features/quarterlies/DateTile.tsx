import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { IsoDate } from '@/domain/dates';
import { formatMonthDay } from '@/domain/format';
import { TONES, type Tone } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

/** A month and day in the place of a row's icon tile. It grows with the text size. */
export function DateTile({ date, tone = 'accent' }: { date: IsoDate; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const [month, day] = formatMonthDay(date).split(' ');
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground} style={styles.month}>
        {month}
      </Text>
      <Text variant="bodyStrong" color={foreground} style={styles.day}>
        {day}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 40,
    minHeight: 40,
    padding: 3,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  month: { fontSize: 11, lineHeight: 14, textTransform: 'uppercase' },
  day: { fontSize: 16, lineHeight: 19 },
});
