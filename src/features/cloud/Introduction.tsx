import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconStyle } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

/** The opening of a screen that explains something or asks for one thing. */
export function Introduction({
  title,
  message,
  ...iconStyle
}: IconStyle & { title: string; message: string }): ReactElement {
  return (
    <View style={styles.introduction}>
      <IconTile {...iconStyle} size={52} />
      <Text role="heading" variant="subtitle" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  title: { marginTop: SPACING.sm },
});
