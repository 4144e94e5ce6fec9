import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard, RowFrame } from '@/components/Card';
import { Text } from '@/components/Text';
import type { ParsedPhrase, PhraseRole } from '@/domain/capture/voice/parseVoicePhrase';
import { formatMiles, formatMoney, formatRelativeDate, joinDetails } from '@/domain/format';
import type { Books } from '@/domain/ledger/books';
import { getCategory } from '@/domain/ledger/categories';
import { formatRoute } from '@/domain/ledger/mileage';
import { useBooks, useToday } from '@/store/hooks';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useIsLargeText } from '@/theme/typography';

/** A part of the transcript and the field that it fills share a color. */
export const ROLE_COLORS: Record<PhraseRole, ColorName> = {
  name: 'primary',
  figure: 'positive',
  description: 'accent',
  date: 'text',
};

interface Field {
  label: string;
  /** Empty or null when it was not said. */
  value: string | null;
  role: PhraseRole;
}

function listFields(phrase: ParsedPhrase, books: Books): Field[] {
  if (phrase.kind === 'trip') {
    const { miles, isRoundTrip, fromLabel, toLabel } = phrase;
    const distance =
      miles === null ? null : joinDetails(`${formatMiles(miles)} mi`, isRoundTrip && 'round trip');
    return [
      { label: 'Trip', value: (fromLabel || toLabel) && formatRoute(phrase), role: 'name' },
      { label: 'Distance', value: distance, role: 'figure' },
      { label: 'Purpose', value: phrase.purpose, role: 'description' },
    ];
  }
  const amount = phrase.amountCents === null ? null : formatMoney(phrase.amountCents);
  if (phrase.kind === 'income') {
    return [
      { label: 'Paid by', value: phrase.payee, role: 'name' },
      { label: 'Income', value: amount, role: 'figure' },
      { label: 'Note', value: phrase.note, role: 'description' },
    ];
  }
  const categoryName = phrase.categoryId && getCategory(books.categories, phrase.categoryId).name;
  return [
    { label: 'Merchant', value: phrase.payee, role: 'name' },
    { label: (phrase.amountCents ?? 0) < 0 ? 'Refund' : 'Amount', value: amount, role: 'figure' },
    { label: 'Category', value: categoryName, role: 'description' },
  ];
}

function FieldRow({ label, value, role }: Field): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <RowFrame
      accessible
      aria-label={`${label}, ${value || 'not set'}`}
      style={[styles.row, !isLargeText && styles.inlineRow]}
    >
      <Text color="textSecondary">{label}</Text>
      <Text
        variant="bodyStrong"
        color={value ? ROLE_COLORS[role] : 'textSecondary'}
        align={isLargeText ? undefined : 'right'}
        numberOfLines={2}
        style={!isLargeText && styles.inlineValue}
      >
        {value || '—'}
      </Text>
    </RowFrame>
  );
}

/** The draft that `phrase` would become. */
export function PhraseFields({ phrase }: { phrase: ParsedPhrase }): ReactElement {
  const books = useBooks();
  const client = books.clients.get(phrase.clientId ?? '');
  return (
    <ListCard>
      {listFields(phrase, books).map((field) => (
        <FieldRow key={field.role} {...field} />
      ))}
      <FieldRow label="Date" value={formatRelativeDate(phrase.date, useToday())} role="date" />
      {client && <FieldRow label="Client" value={client.name} role="name" />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  inlineRow: { flexDirection: 'row', gap: SPACING.lg },
  inlineValue: { flex: 1 },
});
