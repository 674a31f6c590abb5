import { id, LIMITS, phone } from '@zagaye/contract';
import { moveAccountToNumber } from '../accounts/addresses';
import { findPerson, findPersonByPhone } from '../accounts/people';
import type { Context } from '../platform/context';
import { notFound, parseOrRefuse, Refusal } from '../platform/refusal';
import { listReports } from '../profile/reports';
import { setWalletFrozen } from '../wallets/freeze';
import { readWalletOfAccount } from '../wallets/read';
import { listStuckTransfers, tracePayment } from './payments';

interface Operated {
  ctx: Context;
  audit(): Promise<string[]>;
}

interface Command {
  /** `<needed>` or `[optional]`. */
  takes: string[];
  does: string;
  run(server: Operated, ...args: string[]): Promise<unknown>;
}

/** `account` is a phone number, a user id, or a wallet id as the audit prints it. */
async function findUserId(ctx: Context, account: string) {
  const person = await (id.safeParse(account).success
    ? findPerson(ctx, (await readWalletOfAccount(ctx, account))?.userId ?? account)
    : findPersonByPhone(ctx, parseOrRefuse(phone, account)));
  if (!person) throw notFound('account');
  return person.id;
}

const freezing =
  (frozen: boolean): Command['run'] =>
  async ({ ctx }, account) => {
    if (!(await setWalletFrozen(ctx, await findUserId(ctx, account), frozen)))
      throw notFound('wallet');
    return frozen ? 'The wallet is frozen.' : 'The wallet is no longer frozen.';
  };

const COMMANDS: Record<string, Command> = {
  audit: {
    takes: [],
    does: 'checks the books against themselves and the partner',
    async run(server) {
      const problems = await server.audit();
      if (problems.length > 0) throw new Refusal('wrong_state', problems.join('\n'));
      return 'The audit found no problems.';
    },
  },
  stuck: {
    takes: [],
    does: 'lists transfers still open after 10 minutes',
    run: ({ ctx }) => listStuckTransfers(ctx),
  },
  trace: {
    takes: ['<reference>'],
    does: 'shows a payment with its transfers and postings',
    run: ({ ctx }, reference) => tracePayment(ctx, reference),
  },
  freeze: { takes: ['<account>'], does: 'stops a wallet from sending', run: freezing(true) },
  unfreeze: { takes: ['<account>'], does: 'lets it send again', run: freezing(false) },
  move: {
    takes: ['<account>', '<new-number>'],
    does: 'moves a locked-out account to another number',
    async run({ ctx }, account, number) {
      await moveAccountToNumber(ctx, await findUserId(ctx, account), parseOrRefuse(phone, number));
      return 'Moved. Its owner signs in with the new number and the same PIN.';
    },
  },
  reports: {
    takes: ['[cursor]'],
    does: "lists users' reports, newest first",
    run: ({ ctx }, cursor) => listReports(ctx, { cursor, limit: LIMITS.pageRows }),
  },
};

const USAGE = [
  'Commands (an account is a phone number, a user id or a wallet id):',
  ...Object.entries(COMMANDS).map(
    ([name, { takes, does }]) => `  ${[name, ...takes].join(' ').padEnd(30)}${does}`,
  ),
].join('\n');

// JSON.stringify escapes the C0 controls, but not these. Users' text must not control a terminal.
const C1_AND_BIDI_CONTROLS = /[\u007f-\u009f\p{Bidi_Control}]/gu;

const formatJson = (value: unknown) =>
  JSON.stringify(value, null, 2).replace(
    C1_AND_BIDI_CONTROLS,
    (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export async function runCommand(server: Operated, [name = '', ...args]: string[]) {
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  const needed = command?.takes.filter((argument) => argument.startsWith('<')) ?? [];
  if (!command || args.length < needed.length || args.length > command.takes.length)
    return { ok: false, output: USAGE };

  try {
    const result = await command.run(server, ...args);
    return { ok: true, output: typeof result === 'string' ? result : formatJson(result) };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, output: error.message };
    throw error;
  }
}
