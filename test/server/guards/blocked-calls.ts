import { expect, onTestFinished, vi } from 'vitest';

export const POLL_OPTIONS = { timeout: 30_000, interval: 10 };

/** Holds every call of `port[method]` until `release`, as an unresponsive service would. */
export function blockCalls(port, method) {
  const original = port[method];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const spy = vi.spyOn(port, method).mockImplementation(async (...args) => {
    await released;
    return original(...args);
  });
  onTestFinished(() => {
    release();
    spy.mockRestore();
  });

  const waitForCalls = (count) =>
    expect.poll(() => spy.mock.calls.length, POLL_OPTIONS).toBeGreaterThanOrEqual(count);
  return { release, waitForCalls };
}
