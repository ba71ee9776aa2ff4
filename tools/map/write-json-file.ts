import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

export async function writeJsonFile(url: URL, value: unknown): Promise<void> {
  const options = { ...(await resolveConfig(url)), parser: 'json' };
  await writeFile(url, await format(JSON.stringify(value), options));
}
