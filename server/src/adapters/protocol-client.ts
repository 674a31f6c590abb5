import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { z } from 'zod';

export interface ServiceAddress {
  url: string;
  apiKey: string;
}

const CALL_TIMEOUT_MS = 8_000;
const PROBE_TIMEOUT_MS = 2_000;

/** Not `fetch`, whose web streams take several times the CPU time. It follows no redirect. */
function sendRequest(url: URL, options: http.RequestOptions, timeoutMs: number, body?: string) {
  const { request } = url.protocol === 'https:' ? https : http;
  return new Promise<http.IncomingMessage>((resolve, reject) => {
    const outgoing = request(url, options, resolve);
    // It also covers the response body, because the request closes only after that.
    const timer = setTimeout(
      () => outgoing.destroy(new Error(`${url.pathname} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    outgoing
      .on('error', reject)
      .on('close', () => clearTimeout(timer))
      .end(body);
  });
}

/** Calls a service that implements our protocol. Node's global agents keep connections alive. */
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
      const response = await sendRequest(
        new URL(base + path),
        { method: body ? 'POST' : 'GET', headers },
        timeoutMs,
        body && JSON.stringify(body),
      );
      const content = await text(response);
      if (response.statusCode! >= 300) throw new Error(`${path} returned ${response.statusCode}`);
      lastCallFailed = false;
      return reply.parse(JSON.parse(content));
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
