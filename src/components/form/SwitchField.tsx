import { useField } from 'formik';
import type { ReactElement } from 'react';

import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './FieldRow';

export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  return <SwitchRow title={label} subtitle={hint} isOn={value} onChange={(isOn) => setValue(isOn)} />;
}
