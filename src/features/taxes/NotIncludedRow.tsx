import { useState, type ReactElement } from 'react';

import { BottomSheet, SHEET_ROWS_STYLE } from '@/components/BottomSheet';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Disclaimer } from '@/components/Screen';
import { Text } from '@/components/Text';
import { NOT_INCLUDED_ITEMS } from '@/domain/tax/notIncluded';

export function NotIncludedRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="remove-circle-outline"
        tone="neutral"
        title="Not included"
        subtitle="Itemizing, investment income, refundable credits and more"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Not included" onClose={() => setIsOpen(false)} footer={<Disclaimer />}>
          <Text color="textSecondary">
            If any of these apply to you, your real tax will differ from the estimate.
          </Text>
          <RowGroup style={SHEET_ROWS_STYLE}>
            {NOT_INCLUDED_ITEMS.map((item) => (
              <ListRow
                key={item}
                title={item}
                titleVariant="body"
                leading={<Icon name="remove-circle-outline" size={18} />}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
