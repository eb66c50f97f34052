import { useCallback, useRef, useState } from 'react';

import { getErrorMessage } from '../i18n/errorMessages';
import { getErrorCode, type AppErrorCode } from '../services/api/errors';

export interface Command {
  /** Never rejects, and does nothing while an earlier action is still running. */
  run: (action: () => Promise<unknown>) => Promise<void>;
  isRunning: boolean;
  errorCode: AppErrorCode | null;
  errorMessage: string | null;
  clearError: () => void;
}

/** The progress and the failure of something that the user asked for. */
export function useCommand(): Command {
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  const run = useCallback(async (action: () => Promise<unknown>) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorCode(null);
    try {
      await action();
    } catch (error) {
      setErrorCode(getErrorCode(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }, []);
  const clearError = useCallback(() => setErrorCode(null), []);

  return {
    run,
    isRunning,
    errorCode,
    errorMessage: errorCode && getErrorMessage(errorCode),
    clearError,
  };
}
