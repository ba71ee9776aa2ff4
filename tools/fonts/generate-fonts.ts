// Cuts Noto Sans SC down to GB2312 plus every character that the project's own texts use.
// Other characters in users' text fall back to the system font.
import { copyFile, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'mobile/assets/fonts');
const PACKAGE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@expo-google-fonts/noto-sans-sc/package.json'),
);
const TEXT_DIRECTORIES = ['content', 'core/src', 'mobile/src', 'mobile/assets/map'];
const SOURCE_FILES = {
  'NotoSansSC-Regular.ttf': '400Regular/NotoSansSC_400Regular.ttf',
  'NotoSansSC-Bold.ttf': '700Bold/NotoSansSC_700Bold.ttf',
};

// Noto Sans SC draws these full-width, which leaves gaps in English, so the system font draws them.
const EXCLUDED_CHARACTER_PATTERN = /[·‘’…]/g;

function listBaseCharacters(): string {
  const latin1Codes = Array.from({ length: 0xe0 }, (_, index) => 0x20 + index);
  const gb2312Bytes: number[] = [];
  for (let leadByte = 0xa1; leadByte <= 0xf7; leadByte++) {
    for (let trailByte = 0xa1; trailByte <= 0xfe; trailByte++)
      gb2312Bytes.push(leadByte, trailByte);
  }
  return (
    String.fromCodePoint(...latin1Codes) + new TextDecoder('gbk').decode(Buffer.from(gb2312Bytes))
  );
}

async function readDirectoryText(directory: string): Promise<string> {
  const fileNames = await readdir(directory, { recursive: true });
  let text = '';
  for (const fileName of fileNames.filter(name => /\.(yaml|json|svg|tsx?)$/.test(name))) {
    text += await readFile(path.join(directory, fileName), 'utf8');
  }
  return text;
}

const projectTexts = await Promise.all(
  TEXT_DIRECTORIES.map(directory => readDirectoryText(path.join(PROJECT_DIRECTORY, directory))),
);
const characters = [...new Set(listBaseCharacters() + projectTexts.join(''))]
  .join('')
  .replace(EXCLUDED_CHARACTER_PATTERN, '');

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await copyFile(
  path.join(PACKAGE_DIRECTORY, 'LICENSE_FONT'),
  path.join(OUTPUT_DIRECTORY, 'OFL.txt'),
);
for (const [outputName, sourceName] of Object.entries(SOURCE_FILES)) {
  const font = await readFile(path.join(PACKAGE_DIRECTORY, sourceName));
  const subset = await subsetFont(font, characters, { targetFormat: 'sfnt' });
  await writeFile(path.join(OUTPUT_DIRECTORY, outputName), subset);
}
