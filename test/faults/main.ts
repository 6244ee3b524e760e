import { parseArgs } from 'node:util';

import { exitWithError } from '../../server/src/exitWithError';
import { runSimulation } from './runSimulation';
import { startSimulatedServer, type SimulatedServer } from './simulatedServer';
import { createSimulation } from './simulation';

/** Returns whether the invariants held; prints the seed and its steps when they did not. */
async function runSeed(server: SimulatedServer, seed: number) {
  const simulation = await createSimulation(server, seed);
  try {
    await runSimulation(simulation);
    return true;
  } catch (error) {
    console.error(`${simulation.steps.join('\n')}\n`, error);
    console.error(
      `Seed ${seed} failed. Repeat it with: npm run test:faults -- --seed ${seed} --runs 1`,
    );
    return false;
  } finally {
    for (const device of simulation.devices) {
      await device.stopApp();
      device.phone.deleteStorage();
    }
  }
}

async function runSeeds() {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, runs: { type: 'string', default: '25' } },
  });
  const [firstSeed, runCount] = [Number(values.seed), Number(values.runs)];
  if (!Number.isInteger(firstSeed) || !Number.isInteger(runCount) || runCount < 1) {
    throw new Error(
      `--seed ${values.seed} and --runs ${values.runs} must be integers, and --runs at least 1`,
    );
  }
  const server = await startSimulatedServer();
  let failedCount = 0;
  for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
    if (!(await runSeed(server, seed))) failedCount += 1;
  }
  await server.stop();
  console.log(`faults: ${runCount - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

runSeeds().catch(exitWithError);
