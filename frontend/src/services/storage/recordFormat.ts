import { z } from 'zod';

const FORMAT_VERSION = 1;

export type DecodedRecord<Data> =
  | { kind: 'valid'; data: Data }
  | { kind: 'missing' }
  | { kind: 'corrupt' }
  | { kind: 'newerFormat' };

const envelopeSchema = z.object({ format: z.int().positive(), data: z.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ format: FORMAT_VERSION, data });
}

export function decodeRecord<Data>(
  value: string | null,
  schema: z.ZodType<Data>,
): DecodedRecord<Data> {
  if (value === null) return { kind: 'missing' };
  try {
    const { format, data } = envelopeSchema.parse(JSON.parse(value));
    if (format > FORMAT_VERSION) return { kind: 'newerFormat' };
    return { kind: 'valid', data: schema.parse(data) };
  } catch {
    return { kind: 'corrupt' };
  }
}
