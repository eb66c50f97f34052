import type { components } from '../../src/services/api/schema.generated';

export type ServerErrorCode = components['schemas']['ErrorCode'];

/** An error response of the fake server. */
export class FakeRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ServerErrorCode,
  ) {
    super(`The fake server answered ${status} ${code}.`);
  }
}
