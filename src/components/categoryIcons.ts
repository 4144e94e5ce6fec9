import { isBuiltInCategoryId, type BuiltInCategoryId } from '@/domain/ledger/categories';

import type { IconStyle } from './Icon';

const CATEGORY_ICONS: Record<BuiltInCategoryId, IconStyle> = {
  supplies: { icon: 'cube-outline', tone: 'violet' },
  meals: { icon: 'restaurant-outline', tone: 'accent' },
  software: { icon: 'laptop-outline', tone: 'violet' },
  office: { icon: 'print-outline', tone: 'violet' },
  phone: { icon: 'call-outline', tone: 'violet' },
  travel: { icon: 'airplane-outline', tone: 'primary' },
  parking: { icon: 'trail-sign-outline', tone: 'primary' },
  fuel: { icon: 'speedometer-outline', tone: 'primary' },
  carRepairs: { icon: 'build-outline', tone: 'primary' },
  carInsurance: { icon: 'car-sport-outline', tone: 'primary' },
  carLoanInterest: { icon: 'key-outline', tone: 'primary' },
  tools: { icon: 'construct-outline', tone: 'violet' },
  advertising: { icon: 'megaphone-outline', tone: 'accent' },
  fees: { icon: 'pricetags-outline', tone: 'neutral' },
  contractLabor: { icon: 'people-outline', tone: 'accent' },
  insurance: { icon: 'shield-checkmark-outline', tone: 'neutral' },
  professional: { icon: 'briefcase-outline', tone: 'neutral' },
  shipping: { icon: 'mail-outline', tone: 'violet' },
  rent: { icon: 'business-outline', tone: 'accent' },
  equipmentRent: { icon: 'videocam-outline', tone: 'violet' },
  repairs: { icon: 'hammer-outline', tone: 'violet' },
  utilities: { icon: 'flash-outline', tone: 'accent' },
  licenses: { icon: 'ribbon-outline', tone: 'neutral' },
  education: { icon: 'school-outline', tone: 'accent' },
  bankFees: { icon: 'card-outline', tone: 'neutral' },
  interest: { icon: 'trending-up-outline', tone: 'neutral' },
  costOfGoods: { icon: 'storefront-outline', tone: 'violet' },
  entertainment: { icon: 'ticket-outline', tone: 'accent' },
  llcAnnualTax: { icon: 'library-outline', tone: 'neutral' },
  llcFee: { icon: 'document-text-outline', tone: 'neutral' },
  other: { icon: 'receipt-outline', tone: 'neutral' },
};

export function getCategoryIcon(categoryId: string | null): IconStyle {
  if (categoryId === null) return { icon: 'help-outline', tone: 'neutral' };
  return isBuiltInCategoryId(categoryId)
    ? CATEGORY_ICONS[categoryId]
    : { icon: 'pricetag-outline', tone: 'violet' };
}
