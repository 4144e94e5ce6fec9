import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconStyle } from '@/components/Icon';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

interface RecoveryPageProps extends IconStyle {
  title: string;
  message: string;
  /** Notices and buttons. They scroll with the text, so large text leaves room for both. */
  actions: ReactNode;
  children?: ReactNode;
}

/** A whole-screen message that needs no navigator. */
export function RecoveryPage({
  icon,
  tone,
  title,
  message,
  actions,
  children,
}: RecoveryPageProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <Page>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.content}>
        <IconTile icon={icon} tone={tone} size={64} />
        <View style={styles.group}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.6}>
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </View>
      <View style={styles.group}>{actions}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingVertical: SPACING.lg },
  group: { gap: SPACING.sm },
});
