import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Button';
import { IconTile, type IconStyle } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Page } from '@/components/Screen';
import { Caption, Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

const STEP_COUNT = 4;

interface OnboardingStepProps extends IconStyle {
  /** From 1. */
  stepNumber: number;
  title: string;
  message: string;
  footer: ReactNode;
  onBack: () => void;
  children?: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  icon,
  tone,
  title,
  message,
  footer,
  onBack,
  children,
}: OnboardingStepProps): ReactElement {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  const header = (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.progress}>
        <ProgressBar label="Setup" fraction={stepNumber / STEP_COUNT} />
      </View>
      <Caption>
        {stepNumber} of {STEP_COUNT}
      </Caption>
    </View>
  );
  return (
    <Page header={header} footer={footer}>
      <View style={styles.introduction}>
        <IconTile icon={icon} tone={tone} size={52} />
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  progress: { flex: 1 },
  introduction: { gap: SPACING.sm, padding: SPACING.xs, paddingVertical: SPACING.sm },
});
