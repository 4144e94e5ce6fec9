import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { CountBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { EXAMPLE_PHRASES } from '@/domain/capture/voice/examplePhrases';
import type { EntryKind } from '@/domain/ledger/records';
import { ENTRY_KINDS } from '@/features/entries/entryKinds';
import { useAppNavigation } from '@/navigation/hooks';

import { ANDROID_GUIDE, IOS_GUIDE } from './entryPoints';
import { WidgetPreview } from './WidgetPreview';

const KIND_OPTIONS = (['expense', 'trip', 'income'] as const).map((value) => ({
  value,
  label: ENTRY_KINDS[value].label,
}));

function ExamplePhrases(): ReactElement {
  const [selectedKind, setSelectedKind] = useState<EntryKind>('expense');
  const { icon, tone } = ENTRY_KINDS[selectedKind];
  return (
    <Section
      title="What to say"
      isProminent
      footnote="One sentence becomes a draft. Nothing goes into your books until you confirm it."
    >
      <SegmentedControl options={KIND_OPTIONS} value={selectedKind} onChange={setSelectedKind} />
      <ListCard>
        {EXAMPLE_PHRASES.filter(({ kind }) => kind === selectedKind).map(({ phrase }) => (
          <ListRow key={phrase} icon={icon} tone={tone} title={`“${phrase}”`} titleVariant="bodyMedium" />
        ))}
      </ListCard>
    </Section>
  );
}

export function VoiceHelpScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { widgetSteps, siriPhrases, otherEntryPoints } =
    Platform.OS === 'android' ? ANDROID_GUIDE : IOS_GUIDE;
  return (
    <Screen
      title="Voice and shortcuts"
      footer={<Button label="Try it now" icon="mic" onPress={() => navigate('Voice')} />}
    >
      <ExamplePhrases />
      <Section title="Add the widget" isProminent footnote="The widget never shows your amounts.">
        <WidgetPreview />
        <ListCard>
          {widgetSteps.map((step, index) => (
            <ListRow key={step} leading={<CountBadge count={index + 1} />} title={step} titleVariant="body" />
          ))}
        </ListCard>
      </Section>
      {siriPhrases && (
        <Section
          title="Ask Siri"
          isProminent
          footnote="There’s nothing to set up. What you tell Siri is handled by Apple, under your Siri settings. What you tell Milepenny stays on this phone."
        >
          <ListCard>
            {siriPhrases.map(({ icon, phrase, result }) => (
              <ListRow
                key={phrase}
                icon={icon}
                tone="violet"
                title={`“${phrase}”`}
                titleVariant="bodyMedium"
                subtitle={result}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title="More ways to start" isProminent>
        <ListCard>
          {otherEntryPoints.map((entryPoint) => (
            <ListRow key={entryPoint.title} {...entryPoint} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
