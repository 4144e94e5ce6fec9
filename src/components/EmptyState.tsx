import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconTile, type IconStyle } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends IconStyle {
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** A card that fills a screen with nothing to list, or one that failed, and offers the next step. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="plain" />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xl, gap: SPACING.lg },
  text: { gap: 6, alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: SPACING.xs },
});
