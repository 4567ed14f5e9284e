/** Runs every check, or only the steps named as arguments, and prints the totals. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { Semaphore, sumBy } from 'es-toolkit';
import { runEntryPoint } from '@persiana/server/runEntryPoint';

const PARALLEL_STEP_COUNT = 3;
const FILES_PER_STEP = Math.max(1, Math.min(3, Math.floor(availableParallelism() / 2)));

interface Step {
  name: string;
  command: string;
  /** A step that must pass first. It comes earlier in the list. */
  requires?: string;
}

interface Totals {
  passed: number;
  failed: number;
}

function buildNodeTestCommand(directory: string): string {
  const files = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.test.ts'))
    .map((file) => path.join(directory, file));
  return `node --import tsx --test --test-reporter=spec --test-concurrency=${FILES_PER_STEP} ${files.join(' ')}`;
}

/** The longest steps come first, so that no core is idle at the end. */
const STEPS: Step[] = [
  { name: 'build', command: 'npm run -s build' },
  { name: 'api', command: buildNodeTestCommand('tests/api') },
  { name: 'native', command: 'jest --runInBand' },
  { name: 'browser', command: buildNodeTestCommand('tests/browser'), requires: 'build' },
  { name: 'lint', command: 'npm run -s lint' },
  { name: 'types', command: 'npm run -s typecheck' },
  { name: 'acceptance', command: buildNodeTestCommand('tests/acceptance'), requires: 'build' },
  {
    name: 'bundles',
    command: 'expo export -p android -p ios --no-bytecode --no-minify --output-dir dist/native',
  },
  { name: 'domain', command: buildNodeTestCommand('tests/domain') },
  { name: 'format', command: 'prettier --cache --check --log-level warn .' },
];

/** Reads the summary of node:test or Jest. A step with no tests of its own counts as one. */
function countResults(output: string, succeeded: boolean): Totals {
  const readCount = (pattern: RegExp) => Number(pattern.exec(output)?.slice(1).find(Boolean) ?? 0);
  const passed = readCount(/^ℹ pass (\d+)|^Tests:.*?(\d+) passed/m);
  const failed = readCount(/^ℹ fail (\d+)|^Tests:.*?(\d+) failed/m);
  return succeeded ? { passed: passed || 1, failed: 0 } : { passed, failed: failed || 1 };
}

async function runStep({ name, command }: Step): Promise<Totals> {
  const startTime = Date.now();
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_COLOR: '1' };
  const child = spawn(`${command} 2>&1`, { shell: true, env });
  const [output] = await Promise.all([text(child.stdout), once(child, 'close')]);
  const succeeded = child.exitCode === 0;
  const totals = countResults(output, succeeded);
  if (!succeeded || name === 'acceptance') console.log(output);
  const seconds = Math.round((Date.now() - startTime) / 1000);
  console.log(`${succeeded ? 'ok  ' : 'FAIL'} ${name} (${totals.passed} checks, ${seconds} s)`);
  return totals;
}

function selectSteps(names: string[]): Step[] {
  if (names.length === 0) return STEPS;
  const unknownName = names.find((name) => !STEPS.some((step) => step.name === name));
  if (unknownName) throw new Error(`Unknown step "${unknownName}"`);
  const required = STEPS.filter((step) => names.includes(step.name)).map((step) => step.requires);
  return STEPS.filter((step) => names.includes(step.name) || required.includes(step.name));
}

runEntryPoint(async () => {
  const semaphore = new Semaphore(PARALLEL_STEP_COUNT);
  const results = new Map<string, Promise<Totals>>();
  for (const step of selectSteps(process.argv.slice(2))) {
    if (step.requires && (await results.get(step.requires))?.failed) continue;
    await semaphore.acquire();
    results.set(
      step.name,
      runStep(step).finally(() => semaphore.release()),
    );
  }
  const totals = await Promise.all(results.values());
  const failed = sumBy(totals, (result) => result.failed);
  console.log(`${sumBy(totals, (result) => result.passed)} passed, ${failed} failed`);
  process.exitCode = failed === 0 ? 0 : 1;
});
