import { createHash } from 'node:crypto';
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { ILLUSTRATION_URL_PREFIX } from '@hoverbook/core/catalog/images';
import { listFiles } from '../../content/content-files';

const IMAGE_EXTENSION = '.webp';
const THUMBNAIL_EXTENSION = '.thumb.webp';
const HASH_LENGTH = 10;

/** Copies one picture and its thumbnail, and returns the name that they are published under. */
async function publishImage(inputDirectory: string, name: string, outputDirectory: string) {
  const extensions = [IMAGE_EXTENSION, THUMBNAIL_EXTENSION];
  const hash = createHash('sha256');
  for (const extension of extensions) {
    hash.update(await readFile(path.join(inputDirectory, name + extension)));
  }
  const publishedName = `${name}-${hash.digest('hex').slice(0, HASH_LENGTH)}`;
  for (const extension of extensions) {
    const outputPath = path.join(outputDirectory, publishedName + extension);
    await cp(path.join(inputDirectory, name + extension), outputPath, { force: false });
  }
  return publishedName;
}

/**
 * Copies the shipped pictures into `mediaDirectory`, and maps each URL in the content files to its
 * published URL. /media is cached as immutable, so a published name includes a content hash.
 * Earlier versions are kept, because records that an editor has changed still refer to them.
 */
export async function publishImages(
  catalogDirectory: string,
  mediaDirectory: string,
): Promise<Map<string, string>> {
  const outputDirectory = path.join(mediaDirectory, path.basename(ILLUSTRATION_URL_PREFIX));
  const getUrl = (name: string) => ILLUSTRATION_URL_PREFIX + name + IMAGE_EXTENSION;
  const publishedUrls = new Map<string, string>();
  for (const thumbnailPath of await listFiles(catalogDirectory, THUMBNAIL_EXTENSION)) {
    const name = path.basename(thumbnailPath, THUMBNAIL_EXTENSION);
    const publishedName = await publishImage(path.dirname(thumbnailPath), name, outputDirectory);
    publishedUrls.set(getUrl(name), getUrl(publishedName));
  }
  return publishedUrls;
}

/** Replaces image URLs in every string of `content`, including Markdown. */
export function replaceImageUrls<Content>(
  content: Content,
  publishedUrls: Map<string, string>,
): Content {
  const json = JSON.stringify(content);
  return JSON.parse(json.replace(/\/media\/[\w/-]+\.webp/g, url => publishedUrls.get(url) ?? url));
}
