import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type RowContentProps } from './ListRow';

interface ChoiceRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'controlBorder'}
    />
  );
}

/** A checkbox has its mark before the text and a radio button after it. */
export function ChoiceRow({ role = 'radio', isSelected, ...rowProps }: ChoiceRowProps): ReactElement {
  const mark = <SelectionMark isSelected={isSelected} />;
  return (
    <ListRow
      {...rowProps}
      {...(role === 'checkbox' ? { leading: mark } : { trailing: mark })}
      accessibility={{ role, 'aria-checked': isSelected }}
    />
  );
}
