import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import * as yup from 'yup';

import { ListCard } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { getTranscriptError } from '@/domain/capture/voice/voiceDraft';
import { createTextSchema } from '@/domain/ledger/fieldSchemas';
import { useQuotaLabel } from '@/features/plans/useQuotaLabel';

import { ExampleList } from './ExampleList';
import { PhraseFields } from './PhraseFields';
import { useParsedPhrase } from './useParsedPhrase';

interface Values {
  phrase: string;
}

const SCHEMA = yup.object({ phrase: createTextSchema(getTranscriptError) });

function TypedPhrasePreview(): ReactElement {
  const { values } = useFormikContext<Values>();
  const phrase = useParsedPhrase(values.phrase);
  return values.phrase.trim() ? <PhraseFields phrase={phrase} /> : <ExampleList />;
}

interface TypingViewProps {
  initialText: string;
  onSubmit: (text: string) => void;
}

export function TypingView({ initialText, onSubmit }: TypingViewProps): ReactElement {
  return (
    <FormScreen<Values>
      title="Type it"
      initialValues={{ phrase: initialText }}
      schema={SCHEMA}
      showsInitialErrors={initialText !== ''}
      submitLabel="Make a draft"
      footnote={useQuotaLabel('voiceCaptures')}
      onSubmit={async ({ phrase }) => onSubmit(phrase.trim())}
    >
      <ListCard>
        <TextField
          name="phrase"
          label="Phrase"
          placeholder="Who and how much?"
          multiline
          scrollEnabled={false}
          autoFocus
        />
      </ListCard>
      <TypedPhrasePreview />
    </FormScreen>
  );
}
