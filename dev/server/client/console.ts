import type { InboxMessage } from '../console/inbox-routes';

/** Calls the dev console at this address. */
export function createConsoleClient(consoleUrl: string) {
  async function request<Reply = void>(method: 'GET' | 'POST', path: string, body?: object) {
    const response = await fetch(consoleUrl + path, {
      method,
      headers: { 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} was refused: ${await response.text()}`);
    return (await response.json()) as Reply;
  }

  const inbox = (path: string) => async (to: string) =>
    (await request<{ items: InboxMessage[] }>('GET', `${path}?${new URLSearchParams({ to })}`))
      .items;
  const sms = inbox('/sms');
  const mail = inbox('/mail');

  return {
    request,
    /** Newest first. */
    sms,
    mail,
    /** The latest code sent to a phone number or an e-mail address. */
    async code(to: string) {
      const messages = await (to.includes('@') ? mail(to) : sms(to));
      const [code] = messages.flatMap(({ text }) => /\b\d{6}\b/.exec(text) ?? []);
      if (!code) throw new Error(`No code has been sent to ${to}`);
      return code;
    },
    addIdentity: (person: { legalName: string; dateOfBirth: string; bvn?: string; nin?: string }) =>
      request<{ bvn: string; nin: string }>('POST', '/identities', person),
  };
}
