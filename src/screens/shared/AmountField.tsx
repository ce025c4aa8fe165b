import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useSettings } from '../../queries/settings';

export function AmountField(props: TextFieldProps): ReactElement {
  const { currencySymbol, currencyDecimalPlaces } = useSettings();
  return (
    <TextField
      prefix={currencySymbol}
      inputMode={currencyDecimalPlaces === 0 ? 'numeric' : 'decimal'}
      {...props}
    />
  );
}
