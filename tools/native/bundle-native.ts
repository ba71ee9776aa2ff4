// Runs the steps of a release build that need no phone SDK: autolinking, codegen, Metro and Hermes.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../mobile');
const MODULES_DIRECTORY = path.join(MOBILE_DIRECTORY, '../node_modules');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const REACT_NATIVE_CLI = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
const HERMES_COMPILER = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

function runReactNative(command: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, [REACT_NATIVE_CLI, command, ...flags], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
  });
}

function checkAutolinking(): void {
  const json = runReactNative('config');
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'autolinking.json'), json);
  const libraries = Object.entries((JSON.parse(json) as AutolinkingConfig).dependencies);
  for (const [name, library] of libraries) {
    const unlinkedPlatform = PLATFORMS.find(platform => !library.platforms[platform]);
    if (unlinkedPlatform) throw new Error(`${name} is not autolinked on ${unlinkedPlatform}.`);
  }
  console.log(`Autolinked ${libraries.length} libraries.`);
}

function compileBundle(platform: Platform): void {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // Gradle and Xcode also leave minification to Hermes.
    minify: 'false',
    'max-workers': '2',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': outputDirectory,
  });
  execFileSync(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`Compiled ${sizeMegabytes.toFixed(1)} MB of Hermes bytecode for ${platform}.`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY);
checkAutolinking();
for (const platform of PLATFORMS) {
  runReactNative('codegen', { platform, outputPath: path.join(OUTPUT_DIRECTORY, 'codegen') });
  compileBundle(platform);
}
