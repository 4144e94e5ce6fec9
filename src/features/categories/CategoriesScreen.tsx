import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { useCategoryOptions } from '@/components/CategorySheet';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { isBuiltInCategoryId } from '@/domain/ledger/categories';
import { useAppNavigation } from '@/navigation/hooks';
import { useSelectedYear } from '@/store/hooks';

export function CategoriesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const year = useSelectedYear();
  const rows = useCategoryOptions(year).map(({ value, label, description, icon, tone }) => ({
    id: value,
    props: { title: label, subtitle: description, icon, tone },
  }));
  return (
    <Screen title="Categories">
      <Section title="Your own">
        <ListCard>
          {rows
            .filter(({ id }) => !isBuiltInCategoryId(id))
            .map(({ id, props }) => (
              <ListRow
                key={id}
                {...props}
                hasChevron
                onPress={() => navigation.navigate('CategoryForm', { id })}
              />
            ))}
          <ListRow
            icon="add"
            title="Add a category"
            titleColor="primary"
            onPress={() => navigation.navigate('CategoryForm')}
          />
        </ListCard>
      </Section>
      <Section title="Built in" detail={`${year} Schedule C`}>
        <ListCard>
          {rows
            .filter(({ id }) => isBuiltInCategoryId(id))
            .map(({ id, props }) => (
              <ListRow key={id} {...props} />
            ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
