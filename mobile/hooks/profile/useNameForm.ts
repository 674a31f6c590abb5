import { routes } from '@zagaye/contract';
import { useUpdateMeMutation } from '@/store/profile/api';
import { useServerForm } from './useServerForm';

const NameForm = routes.updateMe.input.pick({ displayName: true }).required();

export function useNameForm(displayName: string, onSaved?: () => void) {
  const [updateMe] = useUpdateMeMutation();
  const form = useServerForm(NameForm, { displayName }, async (values) => {
    await updateMe(values).unwrap();
    onSaved?.();
  });
  const field = {
    control: form.control,
    name: 'displayName',
    label: 'Display name',
    autoFocus: true,
    autoCapitalize: 'words',
    autoComplete: 'name',
    autoCorrect: false,
    onSubmitEditing: form.submit,
  } as const;
  return { ...form, field };
}
