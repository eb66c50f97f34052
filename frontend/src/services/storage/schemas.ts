/**
 * The records of format 1. A field added to a record must be optional or have a default, so that
 * records written by an earlier release stay readable.
 */
import { z } from 'zod';

import { LANGS } from '../../types/language';
import type { Meeting, Segment } from '../../types/meeting';
import type { UserProfile } from '../../types/profile';
import type { SummaryRecord } from '../../types/summary';

export const langSchema = z.enum(LANGS);

const dateSchema = z.string().refine((value) => !Number.isNaN(Date.parse(value)));
const textByLangSchema = z.partialRecord(langSchema, z.string());

export const sessionSchema = z.object({ uid: z.string(), email: z.string() });

export const deletionRequestSchema = z.object({ uid: z.string(), requestedAtMs: z.number() });

export const prefixListSchema = z.array(z.string().min(1));

export const profileSchema = z.object({
  uid: z.string(),
  email: z.string(),
  freeMeetingUsed: z.boolean(),
  planActive: z.boolean(),
  planExpiresAt: dateSchema.nullable(),
  defaultSource: langSchema,
  defaultTarget: langSchema,
  planCheckedAt: dateSchema.nullable().optional(),
  hasPlanExpiryDate: z.boolean().optional(),
  readerLang: langSchema.optional(),
  textSize: z.enum(['small', 'medium', 'large', 'extraLarge']).optional(),
  glossary: z
    .array(z.object({ id: z.string(), term: z.string(), translations: textByLangSchema }))
    .optional(),
}) satisfies z.ZodType<Partial<UserProfile>>;

export const meetingSchema: z.ZodType<Meeting> = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: dateSchema,
  endedAt: dateSchema.nullable(),
  durationSec: z.number(),
  sourceLang: langSchema,
  targetLang: langSchema,
  status: z.enum(['live', 'paused', 'ended', 'summarizing', 'summarized', 'summaryFailed']),
  hasPendingAudio: z.boolean().default(false),
  gaps: z.array(z.object({ startMs: z.number(), endMs: z.number() })).default([]),
  topicTitles: z.array(z.string()).optional(),
});

export const segmentPageSchema: z.ZodType<Segment[]> = z.array(
  z.object({
    id: z.string(),
    meetingId: z.string(),
    index: z.number(),
    startMs: z.number(),
    endMs: z.number(),
    spokenLang: langSchema.nullable(),
    originalText: z.string(),
    translatedText: z.string(),
    targetLang: langSchema,
    isFinal: z.boolean(),
    extraTranslations: textByLangSchema.optional(),
    isBookmarked: z.boolean().optional(),
  }),
);

/** A search reads every page, and validating each field would cost as much as parsing it. */
export const searchablePageSchema = z.custom<Segment[]>(
  (page) =>
    Array.isArray(page) &&
    page.every(
      (segment: Partial<Segment> | null) =>
        typeof segment?.originalText === 'string' && typeof segment.translatedText === 'string',
    ),
);

const summarySchema = z.object({
  meetingId: z.string(),
  topics: z.array(
    z.object({
      title: z.string(),
      points: z.array(z.string()),
      segmentIndex: z.number().nullable().optional(),
    }),
  ),
  generatedAt: dateSchema,
  model: z.string(),
  actionItems: z
    .array(
      z.object({
        id: z.string(),
        text: z.string(),
        owner: z.string().nullable(),
        dueDate: z.string().nullable(),
        segmentIndex: z.number().nullable(),
      }),
    )
    .optional(),
});

export const summaryRecordSchema: z.ZodType<SummaryRecord> = z.object({
  // A summary's `lang` is its key.
  byLang: z
    .object({
      zh: summarySchema.extend({ lang: z.literal('zh').default('zh') }),
      en: summarySchema.extend({ lang: z.literal('en').default('en') }),
      vi: summarySchema.extend({ lang: z.literal('vi').default('vi') }),
    })
    .partial(),
  completedActionIds: z.array(z.string()).optional(),
  isOutdated: z.boolean().optional(),
});
