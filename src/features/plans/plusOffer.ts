import type { Feature } from '@/components/FeatureList';
import type { PaidPlan } from '@/domain/ledger/plans';
import type { Cents } from '@/domain/money';

export const PLAN_LABELS: Record<PaidPlan, string> = { yearly: 'Yearly', monthly: 'Monthly' };

export const PLAN_PERIODS: Record<PaidPlan, string> = { yearly: 'a year', monthly: 'a month' };

export const PLAN_PRICES: Record<PaidPlan, Cents> = { yearly: 3999, monthly: 499 };

export const PLUS_FEATURES: readonly Feature[] = [
  { icon: 'infinite-outline', title: 'Unlimited logging', subtitle: 'Expenses and voice captures' },
  {
    icon: 'share-outline',
    tone: 'accent',
    title: 'Year-end packet',
    subtitle: 'PDF and CSV for your accountant',
  },
  {
    icon: 'sparkles-outline',
    tone: 'violet',
    title: 'Deduction suggestions',
    subtitle: 'Optional, and off until you turn it on',
  },
];
