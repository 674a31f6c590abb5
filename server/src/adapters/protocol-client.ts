import { z } from 'zod';

export interface ServiceAddress {
  url: string;
  apiKey: string;
}

const CALL_TIMEOUT_MS = 8_000;
const PROBE_TIMEOUT_MS = 2_000;

/** Calls a service that speaks our protocol. Node's fetch keeps the connections alive. */
export function createProtocolClient({ url, apiKey }: ServiceAddress) {
  const base = url.replace(/\/+$/, '');
  const headers = { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' };
  let lastCallFailed = false;
  let probe: Promise<boolean> | undefined;

  /** A POST if there is a body, a GET otherwise. Rejects on anything but a well-formed 2xx. */
  async function call<Reply>(
    path: string,
    reply: z.ZodType<Reply>,
    body?: object,
    timeoutMs = CALL_TIMEOUT_MS,
  ): Promise<Reply> {
    try {
      const response = await fetch(base + path, {
        method: body ? 'POST' : 'GET',
        headers,
        body: body && JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${path} answered ${response.status}`);
      lastCallFailed = false;
      return reply.parse(JSON.parse(text));
    } catch (error) {
      lastCallFailed = true;
      throw error;
    }
  }

  return {
    call,

    /** One failed call proves little, so a probe has to fail too. Callers at one moment share it. */
    async isAvailable(): Promise<boolean> {
      if (!lastCallFailed) return true;
      probe ??= call('/health', z.unknown(), undefined, PROBE_TIMEOUT_MS)
        .then(
          () => true,
          () => false,
        )
        .finally(() => (probe = undefined));
      return probe;
    },
  };
}
