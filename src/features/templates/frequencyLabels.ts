import type { TemplateFrequency } from '@/domain/ledger/records';

export const FREQUENCY_LABELS: Record<TemplateFrequency, string> = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
};
