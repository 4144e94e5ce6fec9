import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { InsetInput } from '@/components/TextInput';
import { Touchable } from '@/components/Touchable';
import { isIsoDate } from '@/domain/dates';
import { LIGHT_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DevelopmentSettings } from './developmentSettings';
import { SCENARIO_NAMES } from './sampleBooks/scenarios';
import { RESULT_OPTIONS, STAND_IN_NAMES, type StandInName } from './standInResults';

interface DevelopmentMenuProps {
  settings: DevelopmentSettings;
  onRelaunch: (settings: DevelopmentSettings) => void;
}

export function DevelopmentMenu({ settings, onRelaunch }: DevelopmentMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [shownResults, setShownResults] = useState(settings.results);

  function relaunch(changes: Partial<DevelopmentSettings>): void {
    setIsOpen(false);
    onRelaunch({ ...settings, ...changes, initialUrl: null });
  }

  function setResult(name: StandInName, result: string): void {
    // The running stand-ins read this object, so no relaunch is needed.
    setShownResults({ ...Object.assign(settings.results, { [name]: result }) });
  }

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Developer menu"
        hitSlop={SPACING.sm}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="label" color="onFill" align="center">
          {'D\nE\nV'}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.menu]}>
      <Button label="Close developer menu" onPress={() => setIsOpen(false)} />
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Section title="Books" footnote="Samples live in memory and leave your own books alone.">
          <ChipGroup>
            {[null, ...SCENARIO_NAMES].map((scenario) => (
              <Chip
                key={scenario}
                label={scenario ?? 'my own'}
                isSelected={scenario === settings.scenario}
                onPress={() => relaunch({ scenario })}
              />
            ))}
          </ChipGroup>
        </Section>
        <Section title="Today">
          <InsetInput
            aria-label="Today"
            placeholder="YYYY-MM-DD, or blank for the real date"
            defaultValue={settings.today ?? ''}
            onSubmitEditing={({ nativeEvent: { text } }) =>
              relaunch({ today: isIsoDate(text) ? text : null })
            }
          />
        </Section>
        {STAND_IN_NAMES.map((name) => (
          <Section key={name} title={name}>
            <ChipGroup>
              {RESULT_OPTIONS[name].map((result) => (
                <Chip
                  key={result}
                  label={result}
                  isSelected={result === shownResults[name]}
                  onPress={() => setResult(name, result)}
                />
              ))}
            </ChipGroup>
          </Section>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '42%',
    width: 14,
    paddingVertical: SPACING.xs,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: LIGHT_COLORS.accent,
  },
  menu: {
    paddingTop: 60,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.md,
    backgroundColor: LIGHT_COLORS.background,
  },
  content: { gap: SPACING.md, paddingBottom: 60 },
});
