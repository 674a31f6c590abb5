import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useFormState, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAppNavigation } from '@/hooks';
import { useDiscardGuard } from '@/hooks/forms';
import { useServerForm } from '@/hooks/profile/useServerForm';

interface EditorOptions<Typed, Checked, Saved> {
  schema: z.ZodType<Checked, Typed>;
  values: NoInfer<DefaultValues<Typed>>;
  /** `clientId` is the same for every try, so that a lost reply never creates a thing twice. */
  save: (values: Checked, clientId: string) => Promise<Saved>;
  /** Leaves the screen. */
  onSaved: (saved: Saved) => void;
}

/** The form of a screen that creates or changes one thing. It asks before losing what was typed. */
export function useEditor<Typed extends FieldValues, Checked, Saved>({
  schema,
  values,
  save,
  onSaved,
}: EditorOptions<Typed, Checked, Saved>) {
  const navigation = useAppNavigation();
  const [clientId] = useState(randomUUID);
  const [uploading, setUploading] = useState(false);
  const form = useServerForm(schema, values, send);
  const { isDirty } = useFormState({ control: form.control });
  const markSaved = useDiscardGuard(isDirty || uploading);

  async function send(checked: Checked) {
    const saved = await save(checked, clientId);
    markSaved();
    if (navigation.isFocused()) onSaved(saved);
  }

  return { ...form, uploading, setUploading };
}
