import type { CodeChannel } from '@zagaye/contract';
import { ActionGroup, ActionRow, useConfirm } from '@/components/shared';
import { Card, ChoiceGroup, Header, Screen, Text, useToast } from '@/components/ui';
import { useMe } from '@/hooks';
import { useRemoveEmailMutation, useUpdateMeMutation } from '@/store/profile/api';
import { errorText } from '@/utils/errors';

const CHANNELS: { value: CodeChannel; label: string }[] = [
  { value: 'sms', label: 'SMS' },
  { value: 'email', label: 'E-mail' },
];

/** For an account that has an e-mail address: where codes go, and how to change or remove it. */
export function EmailSettings({ onReplace }: { onReplace: () => void }) {
  const me = useMe();
  const toast = useToast();
  const confirm = useConfirm();
  const [updateMe, saving] = useUpdateMeMutation();
  const [removeEmail] = useRemoveEmailMutation();

  async function choose(codeChannel: CodeChannel) {
    const { error } = await updateMe({ codeChannel });
    if (error) toast.error(errorText(error));
    else toast.success(`Codes will come by ${codeChannel === 'sms' ? 'SMS' : 'e-mail'}.`);
  }

  async function remove() {
    const agreed = await confirm({
      title: 'Remove this address?',
      message: 'Your codes will come by SMS.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    const { error } = await removeEmail();
    if (error) toast.error(errorText(error));
  }

  return (
    <Screen scroll header={<Header title="E-mail for codes" />}>
      <Card>
        <Text variant="overline" tone="secondary">
          Your address
        </Text>
        <Text variant="headline">{me.email}</Text>
      </Card>
      <ChoiceGroup
        label="Send my codes by"
        hint="You still sign in with your phone number."
        options={CHANNELS}
        value={saving.isLoading ? saving.originalArgs?.codeChannel : me.codeChannel}
        onChange={(channel) => void choose(channel)}
      />
      <ActionGroup>
        <ActionRow label="Use another address" icon="create-outline" onPress={onReplace} />
        <ActionRow
          label="Remove address"
          icon="trash-outline"
          destructive
          onPress={() => void remove()}
        />
      </ActionGroup>
    </Screen>
  );
}
