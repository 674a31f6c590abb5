import { TextField, type TextFieldProps } from './TextField';

/** Naira, held as the text that was typed. The form's schema turns it into kobo. */
export function AmountField(props: TextFieldProps) {
  return <TextField prefix="₦" inputMode="decimal" placeholder="0" autoComplete="off" {...props} />;
}
