import type { ComponentType } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { AmountField } from './AmountField';
import { ChoiceGroup, type ChoiceGroupProps } from './ChoiceGroup';
import type { DateFieldProps } from './date-values';
import { DateField, DateTimeField } from './DateField';
import { PhoneField } from './PhoneField';
import { TextField, type TextFieldProps } from './TextField';

/** A field's own props, with its value and error taken from a react-hook-form instead. */
type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

function bindText(Input: ComponentType<TextFieldProps>) {
  return function BoundText<Values extends FieldValues, Output>({
    control,
    name,
    ...props
  }: Bound<TextFieldProps, Values, Output>) {
    const {
      field: { ref, value, onChange, onBlur },
      fieldState,
    } = useController({ control, name });
    return (
      <Input
        {...props}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
      />
    );
  };
}

function bindDate(Input: ComponentType<DateFieldProps>) {
  return function BoundDate<Values extends FieldValues, Output>({
    control,
    name,
    ...props
  }: Bound<DateFieldProps, Values, Output>) {
    const { field, fieldState } = useController({ control, name });
    return (
      <Input
        {...props}
        value={field.value ?? ''}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    );
  };
}

export const FormTextField = bindText(TextField);
export const FormAmountField = bindText(AmountField);
export const FormPhoneField = bindText(PhoneField);
export const FormDateField = bindDate(DateField);
export const FormDateTimeField = bindDate(DateTimeField);

export function FormChoiceGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ChoiceGroupProps<unknown>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceGroup
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
