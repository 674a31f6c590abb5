import { zodResolver } from '@hookform/resolvers/zod';
import {
  addLagosDays,
  CircleDraft,
  formatNaira,
  Person,
  START_DATE_PASSED,
  typedNaira,
  type Circle,
} from '@zagaye/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useMe } from '@/hooks';
import { useCreateCircleMutation, useUpdateCircleMutation } from '@/store/circles';
import { toFailure } from '@/utils/errors';

const { shape } = CircleDraft;

const formSchema = (today: string) =>
  z.object({
    name: shape.name,
    amountKobo: typedNaira.pipe(shape.amountKobo),
    frequency: shape.frequency,
    startDate: shape.startDate.refine((day) => day >= today, START_DATE_PASSED),
    members: z
      .array(Person)
      .transform((people) => people.map(({ id }) => id))
      .pipe(shape.memberIds),
  });

type Values = z.input<ReturnType<typeof formSchema>>;

const FIELDS: Record<string, keyof Values> = { startDate: 'startDate', memberIds: 'members' };

const DAYS_TO_ACCEPT = 3;

const valuesOf = (circle: Circle): Values => ({
  name: circle.name,
  amountKobo: formatNaira(circle.amountKobo).slice(1),
  frequency: circle.frequency,
  startDate: circle.startDate,
  members: circle.members.map(({ userId: id, displayName, photoUrl }) => ({
    id,
    displayName,
    photoUrl,
  })),
});

/** The editor's form, for a new circle or for one that is forming. */
export function useCircleForm(circle: Circle | undefined, today: string) {
  const { id, displayName, photoUrl } = useMe();
  const form = useForm({
    resolver: zodResolver(formSchema(today)),
    defaultValues: circle
      ? valuesOf(circle)
      : {
          name: '',
          amountKobo: '',
          frequency: 'weekly' as const,
          startDate: addLagosDays(today, DAYS_TO_ACCEPT),
          members: [{ id, displayName, photoUrl }],
        },
  });
  const [create, creating] = useCreateCircleMutation();
  const [update, updating] = useUpdateCircleMutation();
  const [clientId] = useState(randomUUID);

  const submit = (onSaved: (circleId: string) => void) =>
    form.handleSubmit(async ({ members: memberIds, ...terms }) => {
      // An order that she did not touch is left out, or it would bring back anyone who has since left.
      const untouched = memberIds.join() === circle?.members.map(({ userId }) => userId).join();
      const { data, error } = await (circle
        ? update({ ...terms, id: circle.id, memberIds: untouched ? undefined : memberIds })
        : create({ ...terms, clientId, memberIds }));
      if (data) return onSaved(data.id);
      const { field = '', message } = toFailure(error);
      if (FIELDS[field]) form.setError(FIELDS[field], { message });
    });

  const { error } = circle ? updating : creating;
  return { form, submit, refusal: FIELDS[toFailure(error).field ?? ''] ? undefined : error };
}
