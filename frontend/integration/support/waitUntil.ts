import { setTimeout as sleep } from 'node:timers/promises';

/** Far above any wait in a passing run, so that a loaded machine does not reach it. */
const TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 20;

/** Runs `step` until `isDone` holds. */
export async function waitUntil(
  description: string,
  isDone: () => boolean | Promise<boolean>,
  step: () => Promise<unknown> = () => sleep(POLL_INTERVAL_MS),
): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting for ${description}`);
    await step();
  }
}
