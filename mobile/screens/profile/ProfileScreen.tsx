import { formatPhone } from '@zagaye/contract';
import { useState } from 'react';
import { NameSheet } from '@/components/profile/NameSheet';
import { ProfilePhoto } from '@/components/profile/ProfilePhoto';
import { ActionGroup, ActionRow, useConfirm } from '@/components/shared';
import { OfflineNotice } from '@/components/shell';
import { Banner, Header, Screen, Stack, Text } from '@/components/ui';
import { useMe, useNow } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session';
import { formatDateTime } from '@/utils/dates';
import type { ProfileParams } from './params';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const me = useMe();
  const now = useNow();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [renaming, setRenaming] = useState(false);

  const getLinkProps = (screen: keyof ProfileParams | 'BlockedPeople') => ({
    chevron: true,
    onPress: () => navigation.navigate(screen),
  });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        'Your chats and money stay in your account. Messages still waiting to send will be lost.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) dispatch(signOut());
  }

  return (
    <Screen
      scroll
      header={
        <>
          <Header title="Profile" />
          <OfflineNotice />
        </>
      }
    >
      <ProfilePhoto />
      <Stack gap="xxs">
        <Text variant="title" align="center">
          {me.displayName}
        </Text>
        <Text variant="subhead" tone="secondary" align="center">
          {formatPhone(me.phone)}
        </Text>
      </Stack>

      {me.paymentsPausedUntil && new Date(me.paymentsPausedUntil) > now ? (
        <Banner
          tone="due"
          title="Payments are paused"
          message={`Your PIN was reset, so you can send money again from ${formatDateTime(me.paymentsPausedUntil)}.`}
        />
      ) : null}

      {me.tier === 0 && (
        <Banner
          icon="shield-checkmark-outline"
          message="Verify your BVN to send and receive money."
          action={{ label: 'Verify now', onPress: () => navigation.navigate('Verification') }}
        />
      )}

      <ActionGroup>
        <ActionRow
          label="Edit name"
          icon="person-outline"
          chevron
          onPress={() => setRenaming(true)}
        />
        <ActionRow
          label="Verification"
          icon="shield-checkmark-outline"
          value={me.tier === 0 ? 'Not verified' : `Tier ${me.tier}`}
          {...getLinkProps('Verification')}
        />
        <ActionRow
          label="Fees and limits"
          icon="receipt-outline"
          {...getLinkProps('FeesAndLimits')}
        />
      </ActionGroup>
      <ActionGroup>
        <ActionRow label="Change PIN" icon="keypad-outline" {...getLinkProps('ChangePin')} />
        <ActionRow label="Change number" icon="call-outline" {...getLinkProps('ChangeNumber')} />
        <ActionRow
          label="E-mail for codes"
          icon="mail-outline"
          value={me.codeChannel === 'email' ? 'On' : 'Off'}
          {...getLinkProps('Email')}
        />
        <ActionRow label="Blocked people" icon="ban-outline" {...getLinkProps('BlockedPeople')} />
      </ActionGroup>
      <ActionGroup>
        <ActionRow label="Sign out" icon="log-out-outline" onPress={() => void confirmSignOut()} />
        <ActionRow
          label="Delete account"
          icon="trash-outline"
          destructive
          {...getLinkProps('DeleteAccount')}
        />
      </ActionGroup>

      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
