import { deleteExpiredSessions } from './auth/queries';
import type { Dependencies } from './dependencies';
import { deleteAbandonedFiles } from './media/queries';
import { createVisitReminders } from './notifications/visitReminders';

interface Job {
  name: string;
  intervalMs: number;
  /** Must be safe to run in several processes at once. */
  run: (dependencies: Dependencies) => Promise<unknown>;
}

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;

const JOBS: Job[] = [
  {
    name: 'createVisitReminders',
    intervalMs: MINUTE_MS,
    run: ({ database, getCurrentTime }) => createVisitReminders(database, getCurrentTime()),
  },
  {
    name: 'deleteExpiredSessions',
    intervalMs: HOUR_MS,
    run: ({ database, getCurrentTime }) => deleteExpiredSessions(database, getCurrentTime()),
  },
  {
    name: 'deleteAbandonedFiles',
    intervalMs: 6 * HOUR_MS,
    run: ({ database, getCurrentTime }) => deleteAbandonedFiles(database, getCurrentTime()),
  },
];

/** Runs each job now and then on its interval. Returns a function that stops the timers. */
export function startJobs(dependencies: Dependencies): () => void {
  const timers = JOBS.map((job) => {
    const runJob = (): void => {
      job.run(dependencies).catch((error: unknown) => {
        dependencies.logger.error({ error, job: job.name }, 'job failed');
      });
    };
    runJob();
    return setInterval(runJob, job.intervalMs);
  });
  return () => timers.forEach(clearInterval);
}
