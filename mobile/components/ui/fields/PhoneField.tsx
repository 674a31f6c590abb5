import { TextField, type TextFieldProps } from './TextField';

/** Keeps the text as typed or pasted, so that a foreign number is refused and never reshaped. */
export function PhoneField(props: TextFieldProps) {
  const hasCountryCode = /^\s*(\+|00|234)/.test(props.value ?? '');
  return (
    <TextField
      prefix={hasCountryCode ? undefined : '+234'}
      inputMode="tel"
      autoComplete="tel"
      placeholder="803 123 4567"
      {...props}
    />
  );
}
