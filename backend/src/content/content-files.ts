import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { load as parseYaml } from 'js-yaml';
import * as z from 'zod';
import { OperatorError } from '../operator-error';

export const CONTENT_DIRECTORY = fileURLToPath(new URL('../../../content', import.meta.url));

export async function readYamlFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const result = schema.safeParse(parseYaml(await readFile(filePath, 'utf8')));
  if (result.success) return result.data;
  throw new OperatorError(`Invalid content in ${filePath}:\n${z.prettifyError(result.error)}`);
}

/** The sorted paths of the files under `directory` whose names end with `extension`. */
export async function listFiles(directory: string, extension: string): Promise<string[]> {
  const fileNames = await readdir(directory, { recursive: true });
  return fileNames
    .filter(fileName => fileName.endsWith(extension))
    .sort()
    .map(fileName => path.join(directory, fileName));
}

export async function readYamlDirectory<Schema extends z.ZodType>(
  directory: string,
  schema: Schema,
): Promise<z.output<Schema>[]> {
  const filePaths = await listFiles(directory, '.yaml');
  return Promise.all(filePaths.map(filePath => readYamlFile(filePath, schema)));
}
