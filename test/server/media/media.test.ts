import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { publishPhotos } from '../../../server/src/media/publish';
import { useWorld } from '../../support/server';
import { canvas, directChat, online, uploadPhoto } from '../chat/helpers';

const world = useWorld();
const recording = (name: string) => readFileSync(join(__dirname, 'recordings', name));

let ada: Awaited<ReturnType<typeof online>>;
let bola: typeof ada;
let stranger: typeof ada;
let conversationId: string;

beforeAll(async () => {
  [ada, bola, stranger] = await Promise.all([online(world), online(world), online(world)]);
  conversationId = await directChat(ada, bola);
});

test('a sideways photo with GPS data is served upright, shrunk and without it', async () => {
  const redLeftHalf = { input: await canvas(1600, 2400, 'red').png().toBuffer(), left: 0, top: 0 };
  const sent = await canvas(3200, 2400, 'blue')
    .composite([redLeftHalf])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'Tecno' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 27/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  expect(await sharp(sent).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  const { url } = await ada.upload(sent);

  for (const [path, width, height] of [
    [url, 1200, 1600],
    [`${url}?size=thumb`, 360, 480],
    [`${url}?size=icon`, 144, 192],
  ] as const) {
    const { body, headers } = await ada.request(path);
    const served = await sharp(body).metadata();
    const [red, , blue] = await sharp(body)
      .extract({ left: width - 1, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();

    expect(served).toMatchObject({ format: 'jpeg', width, height });
    expect([served.exif, served.orientation, body.includes('Tecno')]).toEqual([
      undefined,
      undefined,
      false,
    ]);
    expect(red! - blue!, 'the left half is now the top').toBeGreaterThan(200);
    expect(headers.get('cache-control')).toMatch(/^private, max-age=/);
    expect(headers.get('vary')).toContain('Authorization');
  }
});

test.each([
  ['over 10 MB', async () => Buffer.alloc(10 * 2 ** 20 + 1), 413, '10 MB'],
  [
    'over 50 megapixels',
    () => canvas(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer(),
    413,
    '50 megapixels',
  ],
  [
    'cut short',
    async () => (await canvas(2000, 2000).jpeg().toBuffer()).subarray(0, 5_000),
    400,
    'damaged',
  ],
  ['empty', async () => Buffer.alloc(0), 400, 'Attach one'],
  [
    'a web page',
    async () => Buffer.from('<html><body>Hello</body></html>'),
    400,
    'JPEG, PNG or WebP',
  ],
  [
    'a drawing',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
    'JPEG',
  ],
  ['a video', async () => recording('video.mp4'), 400, 'M4A or WebM'],
  ['over 5 minutes', async () => recording('302-seconds.m4a'), 413, '5 minutes'],
])('a file that is %s is refused with the reason', async (_, make, status, reason) => {
  expect(await ada.attemptUpload(await make())).toMatchObject({
    status,
    error: { message: expect.stringContaining(reason) },
  });
});

test('a request with no file, or a broken form, is refused', async () => {
  expect((await ada.request('/media', { method: 'POST' })).status).toBe(400);
  const headers = { 'content-type': 'multipart/form-data; boundary=x' };
  expect(
    (await ada.request('/media', { method: 'POST', headers, body: '--x\r\nbroken' })).status,
  ).toBe(400);
});

test.each([
  ['3-seconds.m4a', 'audio/mp4', 3],
  ['no-duration.webm', 'audio/webm', 7],
])(
  '%s is a voice note, whose own length counts where it has one',
  async (name, type, durationSec) => {
    const { url: mediaUrl } = await ada.upload(recording(name));
    const { message } = await ada.socket.send({
      conversationId,
      kind: 'voice',
      mediaUrl,
      durationSec: 7,
    });
    const { body, headers } = await bola.request(mediaUrl);

    expect(message).toMatchObject({ kind: 'voice', mediaUrl, durationSec });
    expect(headers.get('content-type')).toBe(type);
    expect(body).toEqual(recording(name));
  },
);

test('a player can ask for a range', async () => {
  const note = recording('3-seconds.m4a');
  const { url } = await ada.upload(note);
  const ask = (range: string) => ada.request(url, { headers: { range } });

  const start = await ask('bytes=0-1');
  expect([start.status, start.headers.get('content-range'), start.body]).toEqual([
    206,
    `bytes 0-1/${note.length}`,
    note.subarray(0, 2),
  ]);
  expect((await ask('bytes=-10')).body).toEqual(note.subarray(-10));
  expect((await ask(`bytes=${note.length}-`)).status).toBe(416);
  expect((await ask('nonsense')).body).toEqual(note);
});

test('a photo is for its owner, then the chat it is sent in, and for all only once published', async () => {
  const mediaUrl = await uploadPhoto(ada);
  const statuses = () =>
    Promise.all(
      [ada, bola, stranger, world.guest].map(async (one) => (await one.request(mediaUrl)).status),
    );
  expect(await statuses()).toEqual([200, 404, 404, 401]);

  await ada.socket.send({ conversationId, kind: 'photo', mediaUrl });
  await expect(publishPhotos(world.ctx, bola.id, [mediaUrl])).rejects.toThrow('Add it again');
  await expect(publishPhotos(world.ctx, ada.id, [mediaUrl, '/media/x'])).rejects.toThrow(
    'Add it again',
  );
  expect(await statuses()).toEqual([200, 200, 404, 401]);

  await publishPhotos(world.ctx, ada.id, [mediaUrl, mediaUrl]);
  expect(await statuses()).toEqual([200, 200, 200, 401]);
});

test("a message carries only the sender's own upload, of its own kind", async () => {
  const drafts = [
    { kind: 'photo', mediaUrl: await uploadPhoto(stranger) },
    { kind: 'voice', mediaUrl: await uploadPhoto(ada) },
    { kind: 'photo', mediaUrl: `/media/${randomUUID()}` },
    { kind: 'photo', mediaUrl: 'photo.jpg' },
  ] as const;
  for (const draft of drafts) {
    expect((await ada.socket.send({ conversationId, ...draft })).error).toMatchObject({
      code: 'invalid_input',
      field: 'mediaUrl',
    });
  }
});
