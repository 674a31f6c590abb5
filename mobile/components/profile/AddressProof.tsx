import { useState, type PropsWithChildren } from 'react';
import { Text } from '@/components/ui';
import { CodeStep } from './CodeStep';
import { PinSheet } from './PinSheet';
import { SentTo } from './SentTo';

interface AddressProofProps extends PropsWithChildren {
  title: string;
  /** The new number or e-mail address as it is shown. Until there is one, only the children are. */
  address: string;
  sendCode: (pin: string) => Promise<unknown>;
  onCode: (code: string) => Promise<unknown>;
  /** Should clear the address, which returns to the children. */
  onCancel: () => void;
}

/** What follows the form for a new number or e-mail address: the PIN, then a code sent there. */
export function AddressProof({
  title,
  address,
  sendCode,
  onCode,
  onCancel,
  children,
}: AddressProofProps) {
  // Held in memory only, so that asking for another code does not ask for the PIN again.
  const [acceptedPin, setAcceptedPin] = useState<string>();

  if (address && acceptedPin) {
    return (
      <CodeStep
        title={title}
        message={<SentTo address={address} />}
        onSubmit={onCode}
        onResend={() => sendCode(acceptedPin)}
        onBack={() => {
          setAcceptedPin(undefined);
          onCancel();
        }}
      />
    );
  }
  return (
    <>
      {children}
      <PinSheet
        visible={address !== ''}
        title="Confirm it’s you"
        onClose={onCancel}
        onSubmit={(pin) => sendCode(pin).then(() => setAcceptedPin(pin))}
      >
        <Text variant="subhead" tone="secondary">
          We’ll then send a code to {address}.
        </Text>
      </PinSheet>
    </>
  );
}
