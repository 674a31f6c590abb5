import { once } from 'node:events';
import smpp from 'smpp';
import { SMTPServer } from 'smtp-server';

const LOGIN = { systemId: 'zagaye', password: 'pa55word' };

/** A carrier's SMPP gateway on loopback. `onMessage` may wait, and may return a refusal's status. */
export async function startSmsGateway() {
  const server = smpp.createServer((session) => {
    session.on('error', () => session.destroy());
    session.on('unbind', (pdu) => session.send(pdu.response()));
    session.on('bind_transceiver', (pdu) => {
      const known = pdu.system_id === LOGIN.systemId && pdu.password === LOGIN.password;
      gateway.binds++;
      session.send(pdu.response({ command_status: known ? 0 : smpp.ESME_RBINDFAIL }));
    });
    session.on('submit_sm', async (pdu) => {
      const text = (pdu.message_payload ?? pdu.short_message).message;
      const message = { from: pdu.source_addr, to: `+${pdu.destination_addr}`, text };
      gateway.messages.push(message);
      session.send(pdu.response({ command_status: (await gateway.onMessage?.(message)) ?? 0 }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const gateway = {
    ...LOGIN,
    url: `smpp://127.0.0.1:${server.address().port}`,
    binds: 0,
    messages: [],
    sessions: server.sessions,
    onMessage: undefined,
    hangUp: () =>
      Promise.all(server.sessions.map((session) => new Promise((done) => session.close(done)))),
    async close() {
      server.close();
      await gateway.hangUp();
    },
  };
  return gateway;
}

/** An SMTP server on loopback that asks for a password. */
export async function startMailServer() {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === LOGIN.password ? done(null, { user: username }) : done(new Error('Refused')),
    async onData(stream, { envelope }, done) {
      const raw = Buffer.concat(await stream.toArray()).toString();
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://${LOGIN.systemId}:${LOGIN.password}@127.0.0.1:${listener.address().port}`,
    messages,
    close: () => new Promise((done) => server.close(done)),
  };
}
