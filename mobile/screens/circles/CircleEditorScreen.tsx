import { CIRCLE_LIMITS, day, dueDateOf, parseNaira, potKoboOf } from '@zagaye/contract';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  CapWarning,
  MemberPickerSheet,
  PayoutOrder,
  PotPreview,
  useCircleForm,
} from '@/components/circles';
import { RefusalNotice } from '@/components/payments';
import {
  Banner,
  Button,
  EmptyState,
  FormAmountField,
  FormChoiceGroup,
  FormDateField,
  FormTextField,
  Header,
  Screen,
} from '@/components/ui';
import { useMe } from '@/hooks';
import { useToday } from '@/hooks/circles';
import { useDiscardGuard } from '@/hooks/forms';
import type { ScreenProps } from '@/navigation/types';
import { dateWords, weekdayWords } from '@/utils/circles/words';

const FREQUENCIES = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

export function CircleEditorScreen({ route, navigation }: ScreenProps<'CircleEditor'>) {
  const circle = route.params?.circle;
  const isVerified = useMe().tier > 0;
  const today = useToday();
  const { form, submit, refusal } = useCircleForm(circle, today);
  const { control, formState } = form;
  const members = useController({ control, name: 'members' });
  const [amount, frequency, startDate] = useWatch({
    control,
    name: ['amountKobo', 'frequency', 'startDate'],
  });

  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const markSaved = useDiscardGuard(formState.isDirty);
  const save = submit((circleId) => {
    markSaved();
    navigation.popTo('CircleDetail', { circleId });
  });

  const header = <Header title={circle ? 'Edit circle' : 'New circle'} />;
  if (!isVerified) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="shield-checkmark-outline"
          title="Verify to start a circle"
          message="Every member pays and collects through an account in their own name."
          action={{ label: 'Verify', onPress: () => navigation.navigate('Verification') }}
        />
      </Screen>
    );
  }

  const amountKobo = parseNaira(amount).kobo;
  const memberCount = members.field.value.length;
  const schedule = day.safeParse(startDate).success && { frequency, startDate };
  const hasInvitees = memberCount >= CIRCLE_LIMITS.minMembers;
  const addMembersAction = {
    icon: 'person-add-outline',
    label: 'Add members',
    onPress: () => setIsPickerOpen(true),
  } as const;

  return (
    <Screen
      scroll
      header={header}
      footer={
        hasInvitees ? (
          <>
            {refusal && <RefusalNotice error={refusal} />}
            <Button
              label={circle ? 'Save changes' : 'Send invitations'}
              busy={formState.isSubmitting}
              onPress={save}
            />
            {amountKobo !== undefined && (
              <PotPreview amountKobo={amountKobo} memberCount={memberCount} />
            )}
          </>
        ) : (
          <Button {...addMembersAction} />
        )
      }
    >
      {circle && (
        <Banner message="Everyone must accept again, unless you only rename it, remove a member or start later." />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Circle name"
        placeholder="Friday Ajo"
        autoCapitalize="words"
      />
      <FormAmountField
        control={control}
        name="amountKobo"
        label="Contribution"
        hint="What each member pays every round"
      />
      <FormChoiceGroup control={control} name="frequency" label="Frequency" options={FREQUENCIES} />
      <FormDateField
        control={control}
        name="startDate"
        label="Start date"
        min={today}
        hint={`Round 1 is due ${schedule ? weekdayWords(startDate) : 'then'}. Everyone must accept first.`}
      />
      <PayoutOrder
        members={members.field.value}
        onChange={members.field.onChange}
        error={members.fieldState.error?.message}
        formatTurnDate={(turn) =>
          schedule ? dateWords(dueDateOf(schedule, turn), today) : 'no date'
        }
      />
      {hasInvitees && <Button variant="tinted" {...addMembersAction} />}
      {amountKobo !== undefined && <CapWarning potKobo={potKoboOf({ amountKobo, memberCount })} />}
      <MemberPickerSheet
        visible={isPickerOpen}
        members={members.field.value}
        onChange={members.field.onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
