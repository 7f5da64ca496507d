import { mkdirSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { encodeFitFile } from '~/lib/export/fit-encoder';
import { replayScenario } from './replay-scenario';
import { readScenario } from './scenario';

const USAGE = 'Usage: npm run --silent replay -- [--fit-directory DIR] SCENARIO.json...';

async function runReplay(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'fit-directory': { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error(USAGE);
  const fitDirectory = values['fit-directory'];
  const inputs = positionals.map((path) => ({
    name: parse(path).name,
    scenario: readScenario(path),
  }));

  for (const { name, scenario } of inputs) {
    const { workout, track, machineSettings, analysis } = await replayScenario(scenario);
    console.log(JSON.stringify({ workout, samples: track.samples, machineSettings, analysis }));
    if (fitDirectory && workout) {
      mkdirSync(fitDirectory, { recursive: true });
      writeFileSync(join(fitDirectory, `${name}.fit`), (await encodeFitFile(workout, track)).bytes);
    }
  }
}

runReplay().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
