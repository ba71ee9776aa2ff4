import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { articleFileSchema, modelsFileSchema } from '@hoverbook/core/catalog/content';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { build } from 'vite';
import * as z from 'zod';
import {
  CONTENT_DIRECTORY,
  listFiles,
  readYamlDirectory,
} from '../../backend/src/content/content-files';
import { getChromiumLaunchOptions } from '../../dev/chromium';
import { type PictureKind, type RenderedPicture, scaleSize } from './formats';

const CATALOG_DIRECTORY = path.join(CONTENT_DIRECTORY, 'catalog');
const OUTPUT_DIRECTORIES: Record<PictureKind, string> = {
  models: path.join(CATALOG_DIRECTORY, 'images'),
  covers: path.join(CATALOG_DIRECTORY, 'images'),
  scenes: path.join(import.meta.dirname, '../../dev/demo/pictures'),
};
/** Smooth backdrops show banding at a quality that detailed landscapes tolerate. */
const WEBP_QUALITIES: Record<PictureKind, number> = { models: 86, covers: 86, scenes: 70 };
const DRAFT_PIXEL_RATIO = 0.5;
const THUMBNAIL_WIDTH = 400;
/** Thumbnails drop the picture's margin, so that the aircraft fills them. */
const THUMBNAIL_CROP = 0.95;

async function listIds(kind: PictureKind): Promise<string[]> {
  switch (kind) {
    case 'models': {
      const files = await readYamlDirectory(
        path.join(CATALOG_DIRECTORY, 'models'),
        modelsFileSchema,
      );
      return files.flat().map(model => model.id);
    }
    case 'covers': {
      const articles = await readYamlDirectory(
        path.join(CATALOG_DIRECTORY, 'articles'),
        articleFileSchema,
      );
      return articles.map(article => article.id);
    }
    case 'scenes': {
      const filePaths = await listFiles(path.join(import.meta.dirname, 'aerial/terrains'), '.glsl');
      return filePaths.map(filePath => path.basename(filePath, '.glsl'));
    }
  }
}

async function bundlePageScript(): Promise<string> {
  const entry = path.join(import.meta.dirname, 'page.ts');
  const result = await build({
    configFile: false,
    logLevel: 'warn',
    build: { write: false, minify: false, lib: { entry, formats: ['iife'], name: 'studioPage' } },
  });
  const code = Array.isArray(result) && result[0]?.output[0].code;
  if (!code) throw new Error(`Vite produced no bundle for ${entry}`);
  return code;
}

function decodePicture({ dataUrl }: RenderedPicture) {
  return sharp(Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64'));
}

async function savePicture(
  picture: RenderedPicture,
  quality: number,
  outputDirectory: string,
): Promise<void> {
  await decodePicture(picture)
    .webp({ quality })
    .toFile(path.join(outputDirectory, `${picture.name}.webp`));
}

async function saveThumbnail(
  picture: RenderedPicture,
  quality: number,
  outputDirectory: string,
): Promise<void> {
  const image = decodePicture(picture);
  const fullSize = await image.metadata();
  const cropSize = scaleSize(fullSize, THUMBNAIL_CROP);
  const margin = scaleSize(fullSize, (1 - THUMBNAIL_CROP) / 2);
  await image
    .extract({ left: margin.width, top: margin.height, ...cropSize })
    .resize(scaleSize(fullSize, THUMBNAIL_WIDTH / fullSize.width))
    .webp({ quality })
    .toFile(path.join(outputDirectory, `${picture.name}.thumb.webp`));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { draft: { type: 'string' } },
});
const [kindArgument, ...requestedIds] = positionals;
const kind = z.enum(['models', 'covers', 'scenes']).parse(kindArgument);
const ids = requestedIds.length > 0 ? requestedIds : await listIds(kind);
const outputDirectory = values.draft ?? OUTPUT_DIRECTORIES[kind];
const pixelRatio = values.draft ? DRAFT_PIXEL_RATIO : 1;
await mkdir(outputDirectory, { recursive: true });

const { executablePath, args } = getChromiumLaunchOptions();
const browser = await chromium.launch({
  executablePath,
  args: [...args, '--enable-unsafe-swiftshader'],
});
try {
  const page = await browser.newPage();
  page.on('pageerror', error => console.error(error));
  page.on('console', message => {
    if (message.type() === 'error') console.error(message.text());
  });
  await page.addScriptTag({ content: await bundlePageScript() });
  for (const id of ids) {
    const pictures = await page.evaluate(job => window.studio[job.kind](job.id, job.pixelRatio), {
      kind,
      id,
      pixelRatio,
    });
    for (const picture of pictures) {
      await savePicture(picture, WEBP_QUALITIES[kind], outputDirectory);
      // Demo scenes go through the photo upload, which makes its own thumbnails.
      if (kind !== 'scenes') await saveThumbnail(picture, WEBP_QUALITIES[kind], outputDirectory);
    }
    console.log(`Rendered ${id}`);
  }
} finally {
  await browser.close();
}
