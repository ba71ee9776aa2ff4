import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getSamplePath, readSample } from '../../test/import-files';
import { runAdminCommand } from '../../test/run-script';
import { startTestServer } from '../../test/test-server';

// Each command starts two processes from source, which is slow on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

async function startEmptyServer() {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  return {
    runCommand: (...commandArguments) => runAdminCommand(commandArguments, server.environment),
    countRows: async route => (await server.createVisitor().get(route)).body.total,
  };
}

test('a dry run with --json prints the questions as JSON alone', async () => {
  const { stdout } = await runAdminCommand(
    ['import-questions', getSamplePath('clean.csv'), '--dry-run', '--json'],
    {},
  );
  expect(JSON.parse(stdout)).toMatchObject({
    questions: JSON.parse(String(readSample('expected.json'))),
    problems: [],
  });
});

test('an outdated question is in both lists', async () => {
  const { runCommand } = await startEmptyServer();
  const { stdout } = await runCommand('import-questions', getSamplePath('faulty.csv'), '--json');
  const { questions, problems } = JSON.parse(stdout);
  expect([questions.at(-1), problems.at(-1)]).toMatchObject([
    { status: 'draft' },
    { line: 8, kind: 'outdated' },
  ]);
});

test('a dry run saves nothing', async () => {
  const { runCommand, countRows } = await startEmptyServer();
  const { exitCode } = await runCommand(
    'import-questions',
    getSamplePath('clean.csv'),
    '--dry-run',
  );
  expect([exitCode, await countRows('/questions')]).toEqual([0, 0]);
});

test('export-questions writes what import-questions saved', async () => {
  const { runCommand } = await startEmptyServer();
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hoverbook-export-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const outputPath = path.join(outputDirectory, 'bank.csv');
  await runCommand('import-questions', getSamplePath('handout.docx'));
  await runCommand('export-questions', outputPath);
  expect(await readFile(outputPath, 'utf8')).toContain('航向090°的反航向是270°。');
});

test('import-places fills the directory', async () => {
  const { runCommand, countRows } = await startEmptyServer();
  await runCommand('import-places', getSamplePath('places.csv'));
  expect(await countRows('/places')).toBe(3);
});

test('a missing file gives one line', async () => {
  expect(await runAdminCommand(['import-questions', 'missing.csv'], {})).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: "ENOENT: no such file or directory, stat 'missing.csv'\n",
  });
});
