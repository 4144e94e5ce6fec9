import { useField } from 'formik';
import type { ReactElement } from 'react';

import { ListCard } from '../Card';
import { ChoiceRow } from '../ChoiceRow';
import type { Option } from '../OptionSheet';

/** A card that shows every option. */
export function RadioField<Value>({
  name,
  options,
}: {
  name: string;
  options: readonly Option<Value>[];
}): ReactElement {
  const [field, , { setValue }] = useField<Value>(name);
  return (
    <ListCard role="radiogroup">
      {options.map(({ value, label, description, icon, tone }) => (
        <ChoiceRow
          key={label}
          title={label}
          subtitle={description}
          icon={icon}
          tone={tone}
          isSelected={value === field.value}
          onPress={() => setValue(value)}
        />
      ))}
    </ListCard>
  );
}
