import { MINUTE_MS, SECOND_MS, toRequest } from '@zagaye/contract';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { TokenStore } from '../token/token-store';
import type { ApiClient } from './api-client';
import { noAnswer, toFailure } from './failure';
import { toFileForm } from './file-form';
import type { ServerClock } from './server-clock';

const CALL_TIMEOUT_MS = 15 * SECOND_MS;
// A five-minute voice note needs about this long on a 2G link.
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** What is not JSON came from something in between, such as a carrier's "out of data" page. */
function readJson(body: string) {
  try {
    return JSON.parse(body);
  } catch {
    throw noAnswer('offline');
  }
}

export function createAxiosClient(url: string, tokens: TokenStore, clock: ServerClock): ApiClient {
  const http = create({
    baseURL: url,
    timeout: CALL_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  function credentials(): Record<string, string> {
    const token = tokens.current();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function send(request: AxiosRequestConfig): Promise<string> {
    const sentAt = Date.now();
    const response = await http
      .request<string>({ ...request, headers: { ...request.headers, ...credentials() } })
      .catch((error: unknown) => {
        throw noAnswer(isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
      });
    if (response.status >= 300) throw toFailure(readJson(response.data)?.error);
    clock.adjust(String(response.headers.date), sentAt);
    return response.data;
  }

  return {
    call: (route, input) => send(toRequest(route, input)).then(readJson),
    async fetchText(route, input) {
      const text = await send(toRequest(route, input));
      // Decoding drops the byte order mark, without which Excel garbles accents and the naira sign.
      return route.produces === 'text/csv' ? text.replace(/^\ufeff?/, '\ufeff') : text;
    },
    upload: async (route, file, onProgress) =>
      send({
        method: route.method,
        url: route.path,
        data: await toFileForm(file),
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      }).then(readJson),
    mediaSource: (path) => ({
      uri: http.getUri({ url: path, allowAbsoluteUrls: false }),
      headers: credentials(),
    }),
  };
}
