import { randomUUID } from 'node:crypto';
import { createRecord } from '../../backend/test/editor-records';
import { createImage } from '../../backend/test/upload-image';
import { chooseFiles, findButton, findText, signIn } from './app';
import { createMember } from './stack';
import { test as baseTest, expect } from './test';

export const createName = () => `Sample ${randomUUID().slice(0, 8)}`;

/** Saves the open form and returns the record that the server stored. */
export async function saveForm(page, resource) {
  const responsePromise = page.waitForResponse(
    response =>
      response.url().includes(`/${resource}`) &&
      ['POST', 'PUT'].includes(response.request().method()),
  );
  await findButton(page, 'Save').click();
  const record = await (await responsePromise).json();
  await expect(findButton(page, 'Save')).toBeHidden();
  return record;
}

export async function openSearchResult(page, text) {
  await page.getByRole('searchbox').fill(text);
  await findText(page, text).click();
}

export async function addPicture(page) {
  const buffer = await createImage().jpeg().toBuffer();
  await chooseFiles(page, /^Add (a )?picture/, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}

/** An editor's API client that remembers its records, because all tests share one database. */
async function createEditor() {
  const client = await createMember({ role: 'editor' });
  const recordPaths = [];
  return {
    ...client,
    async addRecord(resource, changes = {}) {
      const record = await createRecord(client, resource, changes);
      if (record.brandId) recordPaths.push(`/brands/${record.brandId}`);
      recordPaths.push(`/${resource}/${record.id}`);
      return record;
    },
    async saveNewRecord(page, resource) {
      const record = await saveForm(page, resource);
      recordPaths.push(`/${resource}/${record.id}`);
      return record;
    },
    async deleteRecords() {
      for (const path of recordPaths.toReversed()) await client.delete(path);
    },
  };
}

/** Every test's `page` starts signed in as `editor`. */
export const test = baseTest.extend<{ editor: Awaited<ReturnType<typeof createEditor>> }>({
  editor: [
    async ({ page }, provide) => {
      const editor = await createEditor();
      await signIn(page, editor);
      await provide(editor);
      await editor.deleteRecords();
    },
    { auto: true },
  ],
});
