import type { Wallet } from '@zagaye/contract';
import { Card, IconButton, Row, Stack, Text, useToast } from '@/components/ui';
import { copyText } from '@/services/device';
import { formatAccountNumber } from '@/utils/payments';

interface AccountCardProps {
  /** Nothing is drawn until it has an account number. */
  wallet: Wallet;
}

export function AccountCard({
  wallet: { accountNumber, bankName, accountName },
}: AccountCardProps) {
  const toast = useToast();
  if (!accountNumber) return null;

  const copy = async () => {
    if (await copyText(accountNumber)) toast.success('Account number copied');
    else toast.error('We couldn’t copy it');
  };
  return (
    <Card>
      <Row>
        <Stack fill>
          <Text variant="overline" tone="secondary">
            Your account
          </Text>
          <Text variant="title" selectable>
            {formatAccountNumber(accountNumber)}
          </Text>
          <Text variant="footnote" tone="secondary">
            {bankName} · {accountName}
          </Text>
        </Stack>
        <IconButton icon="copy-outline" tone="accent" label="Copy account number" onPress={copy} />
      </Row>
    </Card>
  );
}
