import type { z } from 'zod';

import { AppError } from '../services/api/errors';

/** Returns the normalised input of a command. Throws `invalid_request` if it is invalid. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const reasons = result.error.issues.map(({ message }) => message).join(', ');
  throw new AppError('invalid_request', `Invalid input: ${reasons}`);
}
