import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { CONTENT_PADDING, Screen } from '@/components/Screen';
import { Footnote, SectionHeader } from '@/components/Section';
import { SummaryCard } from '@/components/SummaryCard';
import { formatMoney, formatRelativeDate } from '@/domain/format';
import type { Template } from '@/domain/ledger/records';
import { computeMonthlyAverage, sortTemplates } from '@/domain/ledger/templates';
import { describeProposal } from '@/features/entries/describeProposal';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useCollection, useToday } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { FREQUENCY_LABELS } from './frequencyLabels';

const TITLE = 'Recurring entries';

function TemplateRow({ template }: { template: Template }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { icon, tone, value, valueColor } = describeProposal(useBooks(), template);
  return (
    <ListRow
      icon={template.isActive ? icon : 'pause-outline'}
      tone={template.isActive ? tone : 'neutral'}
      title={template.name}
      subtitle={
        template.isActive ? `Next ${formatRelativeDate(template.nextDate, today)}` : 'No drafts for now'
      }
      isSingleLine
      value={value}
      valueColor={template.isActive ? valueColor : 'textSecondary'}
      valueCaption={FREQUENCY_LABELS[template.frequency]}
      onPress={() => navigation.navigate('TemplateForm', { id: template.id })}
    />
  );
}

function MonthlySummary({ templates }: { templates: readonly Template[] }): ReactElement | null {
  const expenseCents = computeMonthlyAverage(templates, 'expense');
  const incomeCents = computeMonthlyAverage(templates, 'income');
  if (expenseCents === 0 && incomeCents === 0) return null;
  return (
    <SummaryCard
      label={`Recurring ${expenseCents === 0 ? 'income' : 'expenses'} in an average month`}
      amountCents={expenseCents || incomeCents}
      caption={
        expenseCents && incomeCents ? `Recurring income is ${formatMoney(incomeCents)} a month` : undefined
      }
    />
  );
}

export function TemplatesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const templates = sortTemplates(useCollection('templates').values());
  const addAction = { label: 'Add a recurring entry', onPress: () => navigation.navigate('TemplateForm') };

  if (templates.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="calendar-outline"
          tone="violet"
          title="Nothing repeats yet"
          message="Set up a subscription, a retainer or a regular drive once. Each time it’s due, you get a draft to confirm."
          action={addAction}
        />
      </Screen>
    );
  }

  function renderTemplate({ item, index }: { item: Template; index: number }): ReactElement {
    const isFirst = templates[index - 1]?.isActive !== item.isActive;
    return (
      <View>
        {isFirst && (
          <View style={styles.label}>
            <SectionHeader title={item.isActive ? 'Coming up' : 'Paused'} />
          </View>
        )}
        <CardSegment isFirst={isFirst} isLast={templates[index + 1]?.isActive !== item.isActive}>
          <TemplateRow template={item} />
        </CardSegment>
      </View>
    );
  }

  return (
    <Screen title={TITLE} isScrollable={false} footer={<Button {...addAction} icon="add" />}>
      <FlashList
        data={templates}
        renderItem={renderTemplate}
        keyExtractor={(template) => template.id}
        ListHeaderComponent={<MonthlySummary templates={templates} />}
        ListFooterComponent={
          <View style={styles.label}>
            <Footnote>Each one becomes a draft when it’s due. Nothing counts until you confirm it.</Footnote>
          </View>
        }
        contentContainerStyle={CONTENT_PADDING}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm } });
