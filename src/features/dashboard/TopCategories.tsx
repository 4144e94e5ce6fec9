import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { getCategoryIcon } from '@/components/categoryIcons';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { formatCount, formatMoney } from '@/domain/format';
import type { YearTotals } from '@/domain/ledger/yearTotals';
import { sumBy } from '@/domain/money';
import { useAppNavigation } from '@/navigation/hooks';

const CATEGORY_COUNT = 4;

export function TopCategories({ totals }: { totals: YearTotals }): ReactElement | null {
  const navigation = useAppNavigation();
  const categories = totals.categories
    .filter((total) => total.businessCents > 0)
    .sort((left, right) => right.businessCents - left.businessCents);
  const totalCents = sumBy(categories, (total) => total.businessCents);
  if (categories.length === 0) return null;
  return (
    <Section title="Where it went" isProminent>
      <ListCard>
        {categories.slice(0, CATEGORY_COUNT).map(({ category, businessCents, expenseCount }) => (
          <ListRow
            key={category.id}
            {...getCategoryIcon(category.id)}
            title={category.name}
            subtitle={formatCount(expenseCount, 'expense')}
            value={formatMoney(businessCents)}
            valueCaption={`${Math.round((100 * businessCents) / totalCents)}%`}
            isSingleLine
            onPress={() =>
              navigation.navigate('FilteredEntries', {
                title: category.name,
                filter: { categoryId: category.id },
              })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
