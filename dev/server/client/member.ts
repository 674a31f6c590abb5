import { randomInt, randomUUID } from 'node:crypto';
import { type PaymentRequest, type QuoteRequest, routes, type Tier } from '@zagaye/contract';
import { createConsoleClient } from './console';
import { createHttpClient } from './http';
import { connectSocket } from './socket';

interface Addresses {
  url: string;
  consoleUrl: string;
}

export interface SignUpDetails {
  name?: string;
  legalName?: string;
  phone?: string;
  pin?: string;
  dateOfBirth?: string;
  bvn?: string;
  nin?: string;
  tier?: Tier;
  balanceKobo?: number;
}

export interface InflowDetails {
  feeKobo?: number;
  senderName?: string;
  deliveries?: number;
  pending?: boolean;
}

/** Left out, the amount is the quote's, the PIN is the member's own and the key is new. */
type PaymentDetails = QuoteRequest &
  Partial<Pick<PaymentRequest, 'pin' | 'idempotencyKey' | 'note'>>;

// From a random start, so that processes which share a server don't pick the same numbers.
let lastSubscriber = randomInt(1_000_000, 9_000_000);

export const newPhone = () => `+234816${++lastSubscriber}`;

export const createClient = (url: string, token?: string) => ({
  ...createHttpClient(url, token),
  connect: () => connectSocket(url, token),
});

type Client = ReturnType<typeof createClient>;

function paymentCalls({ call, attempt }: Client, pin: string) {
  const complete = async (details: PaymentDetails): Promise<PaymentRequest> => ({
    pin,
    idempotencyKey: randomUUID(),
    ...details,
    amountKobo: details.amountKobo ?? (await call(routes.quotePayment, details)).amountKobo,
  });
  return {
    pay: async (details: PaymentDetails) => call(routes.pay, await complete(details)),
    attemptPay: async (details: PaymentDetails) => attempt(routes.pay, await complete(details)),
    balance: async () => (await call(routes.getWallet)).balanceKobo,
  };
}

/** Binds a signed-in `account` to the server at `url`. */
export function createMember<Account extends { token: string; pin: string }>(
  url: string,
  account: Account,
) {
  const client = createClient(url, account.token);
  return { ...account, ...client, ...paymentCalls(client, account.pin) };
}

/** A transfer from another bank into the member's account. It has landed when this returns. */
export async function fund(
  consoleUrl: string,
  member: Pick<Client, 'call'>,
  amountKobo: number,
  details?: InflowDetails,
) {
  const { accountNumber, accountName } = await member.call(routes.getWallet);
  const inflow = { accountNumber, amountKobo, senderName: accountName, ...details };
  const { request } = createConsoleClient(consoleUrl);
  return request<{ reference: string }>('POST', '/bank/inflow', inflow);
}

/** Takes a new person through sign-up, verification and funding, by the routes that the app uses. */
export async function signUp({ url, consoleUrl }: Addresses, details: SignUpDetails = {}) {
  const { name = 'Ada Obi', legalName = name, phone = newPhone(), pin = '2580' } = details;
  const { dateOfBirth = '1990-04-12', tier = 1, balanceKobo = 0 } = details;
  const devConsole = createConsoleClient(consoleUrl);
  const guest = createClient(url);

  await guest.call(routes.requestCode, { phone });
  const code = await devConsole.code(phone);
  const { token } = await guest.call(routes.verifyCode, { phone, code });
  const client = createClient(url, token);
  const { id } = await client.call(routes.updateMe, { displayName: name });
  await client.call(routes.setPin, { pin });

  const person = { legalName, dateOfBirth, bvn: details.bvn, nin: details.nin };
  const { bvn, nin } = await devConsole.addIdentity(person);
  if (tier > 0) {
    await client.call(routes.verifyIdentity, { bvn, dateOfBirth, ...(tier === 2 && { nin }) });
  }
  if (balanceKobo > 0) await fund(consoleUrl, client, balanceKobo);

  return createMember(url, { id, name, phone, pin, token, legalName, bvn, nin, dateOfBirth });
}

export type Member = Awaited<ReturnType<typeof signUp>>;
