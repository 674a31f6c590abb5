import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { routes } from '@zagaye/contract';
import type { Member } from '../../../dev/server/client/member';
import { storedSession, TOKEN_KEY } from '../../support/app/stored-session';
import { relaySockets } from './network';

export const APP_URL = new URL('http://zagaye.localhost:4998');

export interface PhoneOptions extends BrowserContextOptions {
  width?: number;
  height?: number;
  /** The link that the app is opened with. */
  path?: string;
}

async function signedInStorage(member: Member) {
  const user = await member.call(routes.getMe, {});
  const values = { ...storedSession(user), [TOKEN_KEY]: member.token };
  const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: APP_URL.origin, localStorage }] };
}

export function createPhones(browser: Browser) {
  const pages: Page[] = [];
  const errors: string[] = [];

  return {
    errors,

    /** The app in a browser profile of its own: signed in as this member, or freshly installed. */
    async open(
      member?: Member | null,
      { width = 390, height = 844, path = '/', ...options }: PhoneOptions = {},
    ) {
      const context = await browser.newContext({
        baseURL: APP_URL.origin,
        viewport: { width, height },
        hasTouch: true,
        locale: 'en-NG',
        timezoneId: 'Africa/Lagos',
        permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
        storageState: member ? await signedInStorage(member) : undefined,
        ...options,
      });
      await relaySockets(context);
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack || error.message));
      // A crash that the error boundary catches shows only here. Refusals are logged here too.
      page.on('console', (line) => {
        const isNetwork = /^(Failed to load resource|WebSocket connection)/.test(line.text());
        if (line.type() === 'error' && !isNetwork) errors.push(line.text());
      });
      await page.goto(path);
      return page;
    },

    close: () => Promise.all(pages.map((page) => page.context().close())),
  };
}

export type Phones = ReturnType<typeof createPhones>;
