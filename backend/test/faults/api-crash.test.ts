import { getThumbnailUrl } from '@hoverbook/core/common/media-url';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startBackingServices } from '../backing-services';
import { createPost } from '../community';
import { seedMembers } from '../seed-members';
import { createImage, uploadFile } from '../upload-image';
import { startApiProcess } from './api-process';
import {
  isAcknowledged,
  listStoredCounts,
  sendWritesDuringFault,
  WORKLOADS,
  WRITER_COUNT,
} from './workloads';

let services;
let api;

beforeAll(async () => {
  services = await startBackingServices();
  api = await startApiProcess(services.environment);
});
afterAll(async () => {
  await api.stop();
  await services.close();
});

async function sendWritesDuringCrash(writes) {
  const killApi = () => api.stop('SIGKILL');
  const responses = await sendWritesDuringFault(services.dataSource, api, writes, killApi);
  api = await startApiProcess(services.environment);
  return responses;
}

describe.each(WORKLOADS)('after SIGKILL during $name', ({ createWrites }) => {
  let writes;
  let acknowledgedCounts;

  beforeAll(async () => {
    writes = await createWrites(services.dataSource, api);
    const responses = await sendWritesDuringCrash(writes);
    const acknowledgedWrites = writes.filter((_, index) => isAcknowledged(responses[index]));
    acknowledgedCounts = await listStoredCounts(api, acknowledgedWrites);
  });

  test('every acknowledged write is stored', () => {
    expect(acknowledgedCounts).toEqual([1]);
  });

  test('sending every write again stores each one once', async () => {
    await Promise.all(writes.map(write => write.sendRequest(api)));
    expect(await listStoredCounts(api, writes)).toEqual([1]);
  });
});

describe('after SIGKILL during image uploads', () => {
  let uploads;

  beforeAll(async () => {
    const bytes = await createImage(400, 300).jpeg().toBuffer();
    const members = await seedMembers(services.dataSource, WRITER_COUNT);
    const writes = members.map(member => ({
      member,
      sendRequest: target => uploadFile(target.createClient(member), bytes),
    }));
    const responses = await sendWritesDuringCrash(writes);
    uploads = writes.map((write, index) => ({ ...write, ...responses[index] }));
  });

  async function decodeImageWidth(url) {
    const response = await fetch(api.url + url);
    const image = sharp(await response.arrayBuffer()).raw();
    return (await image.toBuffer({ resolveWithObject: true })).info.width;
  }

  test('every acknowledged image and its thumbnail are complete', async () => {
    const urls = uploads
      .filter(isAcknowledged)
      .flatMap(({ body }) => [body.url, getThumbnailUrl(body.url)]);
    expect(new Set(await Promise.all(urls.map(decodeImageWidth)))).toEqual(new Set([400]));
  });

  test('an acknowledged image can be attached to a post', async () => {
    const { member, body } = uploads.find(isAcknowledged);
    const post = await createPost(api.createClient(member), { images: [body.url] });
    expect(post.images).toEqual([body.url]);
  });

  test('an interrupted upload succeeds when it is sent again', async () => {
    const upload = uploads.find(({ status }) => status === 'disconnected');
    expect((await upload.sendRequest(api)).status).toBe(201);
  });
});
