import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FeatureList, type Feature } from '@/components/FeatureList';
import { Logo } from '@/components/Logo';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import { SPACING } from '@/theme/metrics';

const FEATURES: Feature[] = [
  { icon: 'mic-outline', title: 'Say it, then confirm it', subtitle: 'Expenses and trips in a few words' },
  {
    icon: 'document-text-outline',
    tone: 'accent',
    title: 'Every figure has a source',
    subtitle: 'IRS and California rates built in',
  },
  {
    icon: 'lock-closed-outline',
    tone: 'positive',
    title: 'Your books stay yours',
    subtitle: 'No account, no tracking, no ads',
  },
];

const RETURNING_OPTIONS: Option<'SignIn' | 'Restore'>[] = [
  { value: 'SignIn', label: 'Sign in', description: 'If you turned on cloud sync', icon: 'cloud-outline' },
  {
    value: 'Restore',
    label: 'Restore a backup',
    description: 'From a file you saved',
    icon: 'archive-outline',
    tone: 'violet',
  },
];

export function WelcomeStep({ onStart }: { onStart: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { cloud } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const footer = (
    <>
      <Button label="Get started" onPress={onStart} />
      <Button
        label="I already have books in Milepenny"
        variant="plain"
        onPress={() => (cloud ? setIsSheetOpen(true) : navigation.navigate('Restore'))}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <View style={styles.content}>
        <Logo size={76} />
        <View style={styles.titles}>
          <Text variant="bodyStrong" color="accent">
            Milepenny
          </Text>
          <Text role="heading" variant="amount" maxFontSizeMultiplier={1.3} style={styles.headline}>
            Know what you owe, every quarter.
          </Text>
        </View>
        <FeatureList features={FEATURES} />
      </View>
      {isSheetOpen && (
        <OptionSheet
          title="Welcome back"
          options={RETURNING_OPTIONS}
          onSelect={(route) => navigation.navigate(route)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.sm },
  titles: { gap: SPACING.sm, marginBottom: SPACING.md },
  headline: { fontSize: 38, lineHeight: 43 },
});
