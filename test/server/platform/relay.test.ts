import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { useWorld } from '../../support/server';

const world = useWorld();
const POLL_OPTIONS = { timeout: 30_000 };

/** Listens as another server process would. Returns the array that collects each event's text. */
async function listenToRelay() {
  const received = [];
  const client = new pg.Client(world.databaseUrl);
  onTestFinished(() => client.end());
  client.on('notification', ({ payload }) => {
    const [, event] = JSON.parse(payload).data?.packet.data ?? [];
    if (event) received.push(event.message);
  });
  await client.connect();
  await client.query('listen "socket.io#/"');
  return received;
}

function emitEvents(texts) {
  for (const message of texts) world.ctx.io.to('room').emit('session:ended', { message });
}

const createTexts = (length) => Array.from({ length }, (_, index) => `Line\n"${index}"`);

it('relays a burst of events in order', async () => {
  const received = await listenToRelay();
  emitEvents(createTexts(200));
  await expect.poll(() => received, POLL_OPTIONS).toEqual(createTexts(200));
});

it('relays an event that repeats within a burst', async () => {
  const received = await listenToRelay();
  emitEvents(['joined', 'left', 'joined']);
  await expect.poll(() => received, POLL_OPTIONS).toEqual(['joined', 'left', 'joined']);
});

it('sends a burst in one statement', async () => {
  const received = await listenToRelay();
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  emitEvents(createTexts(200));
  await expect.poll(() => received, POLL_OPTIONS).toHaveLength(200);

  expect(querySpy.mock.calls.filter(([, values]) => `${values}`.includes('Line'))).toHaveLength(1);
});

it('sends the queued events before the server stops', async () => {
  const received = await listenToRelay();
  const texts = Array(50).fill('repeated');
  emitEvents(texts);
  await world.restart();
  await expect.poll(() => received, POLL_OPTIONS).toEqual(texts);
});
