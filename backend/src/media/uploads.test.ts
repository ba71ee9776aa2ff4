import { getThumbnailUrl } from '@hoverbook/core/common/media-url';
import {
  MAX_UPLOAD_BYTES,
  MAX_UPLOADS_PER_DAY,
  PENDING_UPLOAD_LIFETIME_MS,
} from '@hoverbook/core/community/upload';
import { pino } from 'pino';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server';
import { createImage, uploadFile, uploadImage } from '../../test/upload-image';
import { startServer } from '../server';
import { releaseUploads, replaceUploads } from './replace-uploads';
import { UploadService } from './upload.service';

let server;
let member;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setTime('2027-01-08T04:00:00Z');
  member = await server.signInMember();
});
afterAll(() => server.close());

const getStatus = async url => (await fetch(server.url + url, { method: 'HEAD' })).status;

async function readMetadata(url) {
  const response = await fetch(server.url + url);
  return sharp(await response.arrayBuffer()).metadata();
}

function attachUploads(urls, previousUrls = []) {
  const nowMs = server.clock.getTimeMs();
  return server.dataSource.transaction(manager =>
    replaceUploads(manager, { uploaderId: member.id, previousUrls, urls, nowMs }),
  );
}

test('a sideways photo with GPS is stored upright, at 1600 px, without metadata (scenario 23)', async () => {
  const photo = await createImage(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '22/1 32/1 35/1' } })
    .jpeg()
    .toBuffer();
  const { body } = await uploadFile(member, photo);

  const { width, height, exif, xmp, icc, orientation } = await readMetadata(body.url);
  expect({ width, height, exif, xmp, icc, orientation }).toEqual({ width: 1200, height: 1600 });
});

test('a small picture is not enlarged', async () => {
  expect(await readMetadata(await uploadImage(member))).toMatchObject({ width: 40, height: 30 });
});

test('a picture has a thumbnail', async () => {
  const { body } = await uploadFile(member, await createImage(1600, 1200).jpeg().toBuffer());
  expect(await readMetadata(getThumbnailUrl(body.url))).toMatchObject({ width: 640, height: 480 });
});

test('a picture is served as immutable', async () => {
  const { headers } = await member.get(await uploadImage(member));
  expect(headers.get('cache-control')).toMatch(/max-age=\d{8}, immutable/);
});

test('a picture is accepted whatever its file name', async () => {
  const { status } = await uploadFile(member, await createImage().png().toBuffer(), '航拍.txt');
  expect(status).toBe(201);
});

test.each([
  ['text', () => 'not a picture'],
  ['an empty file', () => ''],
  ['SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  [
    'a truncated JPEG',
    async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
  ],
])('%s named photo.jpg is refused', async (_name, createBytes) => {
  const { status, body } = await uploadFile(member, await createBytes());
  expect([status, body.code]).toEqual([400, 'unreadable_image']);
});

test('a file over the byte limit is refused', async () => {
  const { status, body } = await uploadFile(member, Buffer.alloc(MAX_UPLOAD_BYTES + 1));
  expect([status, body.message]).toEqual([413, 'A picture can be at most 10 MB']);
});

test('a small file over the pixel limit is refused', async () => {
  const { status, body } = await uploadFile(member, await createImage(8000, 7000).png().toBuffer());
  expect([status, body.message]).toEqual([413, 'A picture can be at most 50 megapixels']);
});

test.each([
  ['JSON', {}],
  ['an empty form', new FormData()],
])('%s in place of a file is refused', async (_name, requestBody) => {
  const { status, body } = await member.post('/uploads', requestBody);
  expect([status, body.code]).toEqual([400, 'missing_file']);
});

test('a visitor cannot upload', async () => {
  expect((await uploadFile(server.createVisitor(), 'photo')).status).toBe(401);
});

test('concurrent uploads stop exactly at the daily limit', async () => {
  await server.dataSource.query(
    `INSERT INTO uploads SELECT gen_random_uuid(), $1, 'attached', $2 FROM generate_series(2, $3)`,
    [member.id, server.clock.getDate(), MAX_UPLOADS_PER_DAY],
  );
  const bytes = await createImage().jpeg().toBuffer();
  const responses = await Promise.all([1, 2, 3].map(() => uploadFile(member, bytes)));
  expect(responses.map(response => response.status).sort()).toEqual([201, 429, 429]);
});

test('an abandoned upload is removed and an attached one is kept', async () => {
  const [abandonedUrl, attachedUrl] = [await uploadImage(member), await uploadImage(member)];
  await attachUploads([attachedUrl]);
  server.clock.advanceTime(PENDING_UPLOAD_LIFETIME_MS);
  await server.application.get(UploadService).removeUnusedUploads();

  const urls = [abandonedUrl, getThumbnailUrl(abandonedUrl), attachedUrl];
  expect(await Promise.all(urls.map(getStatus))).toEqual([404, 404, 200]);
});

test('files released just before a crash are removed at the next start', async () => {
  const url = await uploadImage(member);
  await releaseUploads(server.dataSource.manager, [url]);
  expect(await getStatus(url)).toBe(200);

  const { settings, clock } = server;
  const restartedServer = await startServer({ settings, clock, logger: pino({ enabled: false }) });
  await restartedServer.close();
  expect(await getStatus(url)).toBe(404);
});

test('an upload cannot be attached twice', async () => {
  const url = await uploadImage(member);
  await attachUploads([url]);
  await expect(attachUploads([url])).rejects.toThrow('Picture 1 is no longer available');
});

test('a row keeps a shipped image beside a new upload', async () => {
  const shippedUrl = '/media/catalog/shipped.webp';
  const url = await uploadImage(member);
  await attachUploads([shippedUrl, url], [shippedUrl]);

  const rows = await server.dataSource.query('SELECT status FROM uploads WHERE url = $1', [url]);
  expect(rows).toEqual([{ status: 'attached' }]);
});
