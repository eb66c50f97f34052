import { AppError } from '../services/api/errors';

/**
 * A `catch` handler for work that has no caller to reject to, and whose failures are already
 * visible in the state (the storage notice, a summary's status). Programming errors still throw.
 */
export function ignoreReportedError(error: unknown): undefined {
  if (error instanceof AppError) return undefined;
  throw error;
}
