import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { isOutcomeUnknown, toFailure } from '@/utils/errors';

/** A form that the server has the last word on. Its refusal stands beside the field it names. */
export function useServerForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  send: (values: Checked) => unknown,
) {
  const { control, handleSubmit, resetField, setError, formState } = useForm<
    Typed,
    unknown,
    Checked
  >({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting } = formState;

  const checkAndSend = handleSubmit(async (values) => {
    try {
      await send(values);
    } catch (thrown) {
      const { field, message } = toFailure(thrown);
      const place = field && field in defaultValues ? (field as FieldPath<Typed>) : 'root';
      setError(place, { type: isOutcomeUnknown(thrown) ? 'unanswered' : 'refused', message });
    }
  });
  const submit = () => void (isSubmitting || checkAndSend());

  return {
    control,
    resetField,
    submit,
    isDirty,
    /** A failure that is no field's fault. */
    problem: errors.root?.message,
    /** The props of the form's button, which offers to try again after no answer. */
    button: (label: string) => ({
      label: errors.root?.type === 'unanswered' ? 'Try again' : label,
      busy: isSubmitting,
      onPress: submit,
    }),
  };
}
