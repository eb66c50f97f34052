export const CloseCode = {
  abnormal: 1006,
  processorUnavailable: 1013,
  tokenRejected: 4401,
  limitReached: 4429,
} as const;
