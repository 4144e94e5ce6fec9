import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { FeatureList, type Feature } from '@/components/FeatureList';
import { ListRow, RowContent } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Caption, Text } from '@/components/Text';
import { listRecentImports } from '@/domain/capture/bank/imports';
import { toIsoDate } from '@/domain/dates';
import { formatCount, formatRelativeDate, joinDetails } from '@/domain/format';
import { useBooks, useToday } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { formatDateRange, READ_FAILURE_MESSAGES } from './messages';
import { useFileReader, type OpenedFile } from './useFileReader';

const RECENT_IMPORT_COUNT = 3;

const STEPS: readonly Feature[] = [
  {
    icon: 'download-outline',
    title: 'Download a CSV file',
    subtitle: 'Look for Download or Export on your bank, card or payment app’s activity page.',
  },
  {
    icon: 'checkmark-done-outline',
    tone: 'violet',
    title: 'Choose what’s business',
    subtitle: 'Rows come grouped by payee, most with a category.',
  },
  {
    icon: 'shield-checkmark-outline',
    tone: 'positive',
    title: 'Nothing counts twice',
    subtitle: 'Card payments, transfers and what you’ve already logged are left out.',
  },
];

function RecentImports({ onOpen }: { onOpen: (importId: string) => void }): ReactElement | null {
  const books = useBooks();
  const today = useToday();
  const summaries = useMemo(() => listRecentImports(books, RECENT_IMPORT_COUNT), [books]);
  if (summaries.length === 0) return null;
  return (
    <Section title="Recent imports" footnote="Open an import to finish it or undo it.">
      <ListCard>
        {summaries.map(({ importId, importedAt, rowCount, dateRange, readyIds, incompleteCount }) => (
          <ListRow
            key={importId}
            icon="document-text-outline"
            title={formatDateRange(dateRange)}
            subtitle={joinDetails(
              formatRelativeDate(toIsoDate(importedAt), today),
              formatCount(rowCount, 'row'),
              readyIds.length + incompleteCount > 0 && 'Drafts waiting',
            )}
            hasChevron
            onPress={() => onOpen(importId)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function ReadingCard({ name, fraction }: { name: string; fraction: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <RowContent
        icon="document-text-outline"
        title={name}
        subtitle="Reading your file…"
        isSingleLine
        trailing={<ActivityIndicator color={colors.primary} />}
      />
      <ProgressBar label="Reading your file" fraction={fraction} />
    </Card>
  );
}

interface StartStepProps {
  onOpenFile: (file: OpenedFile) => void;
  onOpenImport: (importId: string) => void;
}

export function StartStep({ onOpenFile, onOpenImport }: StartStepProps): ReactElement {
  const [state, pickFile] = useFileReader(onOpenFile);
  const isBusy = state.status === 'picking' || state.status === 'reading';
  const footer = (
    <>
      <Button
        label={state.status === 'failed' ? 'Choose another file' : 'Choose a file'}
        icon="folder-open-outline"
        isBusy={isBusy}
        onPress={pickFile}
      />
      <Caption align="center">The file is read on your phone. No bank login needed.</Caption>
    </>
  );
  return (
    <Screen title="Import a bank file" footer={footer}>
      {state.status === 'failed' && <Notice tone="negative" {...READ_FAILURE_MESSAGES[state.failure]} />}
      {state.status === 'reading' && <ReadingCard name={state.name} fraction={state.fraction} />}
      <Card style={{ gap: SPACING.lg }}>
        <Text role="heading" variant="subtitle">
          Catch up on months in minutes
        </Text>
        <FeatureList features={STEPS} />
      </Card>
      {!isBusy && <RecentImports onOpen={onOpenImport} />}
    </Screen>
  );
}
