import { CODE_RULES } from '@zagaye/contract';
import { Text } from '@/components/ui';

/** Says where a code went, in bold so that a slip in the number is seen. */
export function SentTo({ address }: { address: string }) {
  return (
    <>
      We sent it to{' '}
      <Text tone="text" weight="semibold">
        {address}
      </Text>
      . It lasts {CODE_RULES.minutes} minutes.
    </>
  );
}
