import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { RowContent } from '@/components/ListRow';
import { Caption } from '@/components/Text';
import { formatRelativeDate, joinDetails } from '@/domain/format';
import { listMissingFields } from '@/domain/ledger/drafts';
import type { EntryDraft } from '@/domain/ledger/records';
import { describeProposal } from '@/features/entries/describeProposal';
import { ENTRY_SOURCES } from '@/features/entries/entrySources';
import { useBooks, useToday } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

function describeOrigin({ source, sourceText }: EntryDraft): string {
  return source === 'voice' && sourceText
    ? `“${sourceText}”`
    : joinDetails(ENTRY_SOURCES[source].label, sourceText);
}

/** Where a draft came from, what it holds and what it lacks. */
export function DraftSummary({ draft }: { draft: EntryDraft }): ReactElement {
  const books = useBooks();
  const today = useToday();
  const { detail, deductionLabel, ...description } = describeProposal(books, draft);
  const warnings = [
    ...listMissingFields(draft),
    ...(draft.isPossibleDuplicate ? ['Possible duplicate'] : []),
  ];
  const clientName = books.clients.get(draft.payload.clientId ?? '')?.name;
  return (
    <>
      <View style={styles.origin}>
        <Icon name={ENTRY_SOURCES[draft.source].icon} size={15} />
        <Caption numberOfLines={draft.source === 'voice' ? 4 : 1} style={styles.originText}>
          {describeOrigin(draft)}
        </Caption>
      </View>
      <RowContent
        {...description}
        subtitle={joinDetails(detail, clientName, formatRelativeDate(draft.payload.date, today))}
        valueCaption={deductionLabel}
      />
      {warnings.length > 0 && (
        <View style={styles.warnings}>
          {warnings.map((warning) => (
            <Badge key={warning} tone="accent" icon="alert-circle-outline" label={warning} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  origin: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  originText: { flex: 1 },
  warnings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
