import type { ServerErrorCode } from './types';

export type AppErrorCode =
  | ServerErrorCode
  | 'no_connection'
  | 'timeout'
  | 'cancelled'
  | 'storage_failed'
  | 'store_unavailable'
  | 'purchase_failed'
  | 'platform_sign_in_failed'
  | 'export_failed'
  | 'glossary_duplicate'
  | 'glossary_full'
  | 'unknown';

/** A failure that the interface explains to the user by its `code`. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

/** Awaits `operation`, and converts a failure into an AppError with `code`. */
export async function withErrorCode<Result>(
  code: AppErrorCode,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (cause) {
    throw new AppError(code, `${code}: ${String(cause)}`, { cause });
  }
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'The signal was aborted');
}
