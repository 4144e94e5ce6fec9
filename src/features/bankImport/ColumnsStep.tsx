import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Caption } from '@/components/Text';
import type { ColumnMapping, MappingQuestion } from '@/domain/capture/bank/columnMapping';
import { parseBankCsv, type BankFile, type BankRow } from '@/domain/capture/bank/parseBankCsv';
import { formatDate } from '@/domain/format';

import { describeAmount } from './describeRows';
import { FileCard, SkippedRowsNotice } from './FileCard';
import { MappingFields, MappingQuestionField } from './MappingFields';
import type { OpenedFile } from './useFileReader';

const PREVIEW_ROW_COUNT = 3;

function PreviewRows({ rows }: { rows: readonly BankRow[] }): ReactElement {
  if (rows.length === 0) {
    return (
      <Notice
        tone="accent"
        title="No rows can be read yet"
        message="Choose the columns with the date and the amount."
      />
    );
  }
  return (
    <Section title="How the first rows read">
      <ListCard>
        {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
          <ListRow
            key={row.lineNumber}
            title={row.payee || 'No description'}
            subtitle={formatDate(row.date)}
            isSingleLine
            {...describeAmount(row.amountCents)}
            valueCaption={row.amountCents > 0 ? 'Money in' : 'Money out'}
          />
        ))}
      </ListCard>
    </Section>
  );
}

interface ColumnsStepProps {
  file: OpenedFile;
  initialParsed: BankFile;
  initialQuestions: readonly MappingQuestion[];
  /** True when a new mapping would discard the user's edits to the review. */
  hasEdits: boolean;
  onContinue: (parsed: BankFile) => void;
  onBack: () => void;
}

export function ColumnsStep(props: ColumnsStepProps): ReactElement {
  const { file, initialParsed, initialQuestions, hasEdits, onContinue, onBack } = props;
  const [parsed, setParsed] = useState(initialParsed);
  const [openQuestions, setOpenQuestions] = useState(initialQuestions);
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  usePreventRemove(true, onBack);

  const { table, mapping, rows } = parsed;
  const applyMapping = (updatedMapping: ColumnMapping): void =>
    setParsed(parseBankCsv(file.bytes, updatedMapping));

  const questionError =
    openQuestions.length > 0
      ? `Answer the ${openQuestions.length > 1 ? 'questions' : 'question'} at the top first.`
      : null;
  const error = rows.length === 0 ? 'No rows can be read with these columns.' : questionError;
  const footer = (
    <>
      {hasTriedToContinue && error && (
        <Caption role="alert" color="negative" align="center">
          {error}
        </Caption>
      )}
      <Button label="Continue" onPress={() => (error ? setHasTriedToContinue(true) : onContinue(parsed))} />
      <Caption align="center">
        {hasEdits ? 'Changing a column restarts your review.' : 'Remembered for the next file like this one.'}
      </Caption>
    </>
  );
  return (
    <Screen title="Check columns" footer={footer}>
      <FileCard name={file.name} rows={rows} />
      {initialQuestions.map((question) => (
        <MappingQuestionField
          key={question}
          table={table}
          mapping={mapping}
          question={question}
          isAnswered={!openQuestions.includes(question)}
          onAnswer={(updatedMapping) => {
            applyMapping(updatedMapping);
            setOpenQuestions(openQuestions.filter((name) => name !== question));
          }}
        />
      ))}
      <PreviewRows rows={rows} />
      <SkippedRowsNotice rows={parsed.skippedRows} />
      <MappingFields table={table} mapping={mapping} questions={initialQuestions} onChange={applyMapping} />
    </Screen>
  );
}
