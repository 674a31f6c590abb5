import { connect, PDU } from 'smpp';
import type { SmsSender } from '../ports/sms';

interface SmppSettings {
  url: string;
  systemId: string;
  password: string;
  senderId: string;
}

const REPLY_TIMEOUT_MS = 6_000;
const KEEP_ALIVE_MS = 30_000;
const ALPHANUMERIC_SENDER = { source_addr_ton: 5, source_addr_npi: 0 };
const E164_RECEIVER = { dest_addr_ton: 1, dest_addr_npi: 1 };
const FITS_ONE_SMS = /^(?:[ -Za-z]{0,160}|.{0,70})$/s;

/** One connection to the gateway. Once anything goes wrong with it, it stays ended. */
function openLink({ url, systemId, password }: SmppSettings) {
  const session = connect({ url, auto_enquire_link_period: KEEP_ALIVE_MS });
  const waiting = new Set<(reason: Error) => void>();
  let ended = false;

  function end(reason = new Error('The SMS gateway closed the connection')) {
    ended = true;
    session.destroy();
    for (const fail of waiting) fail(reason);
  }

  const request = (command: string, parameters?: object) =>
    new Promise<void>((resolve, reject) => {
      const timer = setTimeout(end, REPLY_TIMEOUT_MS, new Error(`No answer to ${command}`));
      function finish(reason?: Error) {
        clearTimeout(timer);
        waiting.delete(finish);
        return reason ? reject(reason) : resolve();
      }
      waiting.add(finish);
      const sent = session.send(new PDU(command, parameters), ({ command_status: status }) =>
        finish(
          status === 0 ? undefined : new Error(`${command} was refused with status ${status}`),
        ),
      );
      if (!sent) end();
    });

  session.on('error', end).on('close', end);
  session.on('enquire_link', (pdu: PDU) => session.send(pdu.response()));
  session.on('deliver_sm', (pdu: PDU) => session.send(pdu.response()));
  session.on('unbind', (pdu: PDU) => {
    ended = true;
    session.send(pdu.response());
    session.close();
  });

  const bound = request('bind_transceiver', {
    system_id: systemId,
    password,
    interface_version: 0x34,
  });
  bound.catch(end);
  return { bound, request, end, hasEnded: () => ended };
}

/** Binds when there is something to send, and again whenever the connection has been lost. */
export function createSmppSender(settings: SmppSettings): SmsSender & { close(): Promise<void> } {
  let link: ReturnType<typeof openLink> | undefined;
  return {
    async send({ to, text }) {
      if (!link || link.hasEnded()) link = openLink(settings);
      const { bound, request } = link;
      await bound;
      await request('submit_sm', {
        ...ALPHANUMERIC_SENDER,
        ...E164_RECEIVER,
        source_addr: settings.senderId,
        destination_addr: to.replace('+', ''),
        [FITS_ONE_SMS.test(text) ? 'short_message' : 'message_payload']: text,
      });
    },

    async close() {
      // The gateway may already have hung up, which is as good.
      await link?.request('unbind').catch(() => {});
      link?.end();
    },
  };
}
