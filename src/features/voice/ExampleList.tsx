import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { EXAMPLE_PHRASES } from '@/domain/capture/voice/examplePhrases';
import { ENTRY_KINDS } from '@/features/entries/entryKinds';

const FIRST_EXAMPLE_PER_KIND = EXAMPLE_PHRASES.filter(
  ({ kind }, index) => EXAMPLE_PHRASES.findIndex((example) => example.kind === kind) === index,
);

export function ExampleList(): ReactElement {
  return (
    <Section title="For example">
      <ListCard>
        {FIRST_EXAMPLE_PER_KIND.map(({ kind, phrase }) => (
          <ListRow
            key={kind}
            icon={ENTRY_KINDS[kind].icon}
            tone={ENTRY_KINDS[kind].tone}
            title={`“${phrase}”`}
            titleVariant="bodyMedium"
          />
        ))}
      </ListCard>
    </Section>
  );
}
