import type { Segment, SegmentPosition } from '../../types/meeting';
import { AppError } from '../api/errors';
import { getAccountPrefix, getMeetingPrefix, getSegmentPageKey, groupPagesByMeeting } from './keys';
import type { RecordStore } from './RecordStore';
import { searchablePageSchema, segmentPageSchema } from './schemas';

/** Part of format 1: a segment's page is derived from its index. */
export const SEGMENTS_PER_PAGE = 100;

function getPageNumber(segmentIndex: number): number {
  return Math.floor(segmentIndex / SEGMENTS_PER_PAGE);
}

/** Final segments, stored in pages so that the cost of a write does not grow with the meeting. */
export class SegmentRepository {
  constructor(private readonly records: RecordStore) {}

  /** Maps each meeting of the account to its page numbers, in ascending order. */
  async listPagesByMeeting(uid: string): Promise<Map<string, number[]>> {
    return groupPagesByMeeting(await this.records.listKeys(getAccountPrefix(uid)));
  }

  /** Validates only the texts, and skips unreadable pages. */
  async loadSegmentsForSearch(
    uid: string,
    meetingId: string,
    pageNumbers: readonly number[],
  ): Promise<Segment[]> {
    const keys = pageNumbers.map((pageNumber) => getSegmentPageKey(uid, meetingId, pageNumber));
    const pages = await this.records.readMany(keys, searchablePageSchema);
    return pages.flatMap((page) => (page.kind === 'valid' ? page.data : []));
  }

  /** Skips unreadable pages. Rejects if the meeting has pages and none of them is readable. */
  async loadSegments(uid: string, meetingId: string): Promise<Segment[]> {
    const pageNumbers = await this.listPages(uid, meetingId);
    const keys = pageNumbers.map((pageNumber) => getSegmentPageKey(uid, meetingId, pageNumber));
    const pages = await this.records.readMany(keys, segmentPageSchema);
    const segments = pages.flatMap((page) => (page.kind === 'valid' ? page.data : []));
    if (segments.length === 0 && pages.some((page) => page.kind !== 'missing')) {
      throw new AppError('storage_failed', `No segment page of meeting ${meetingId} is readable`);
    }
    return segments;
  }

  /**
   * Resolves to the position after which a meeting continues, or to null if it has no segment. All
   * indexes of an unreadable page count as taken, because `addSegment` ignores a repeated one.
   */
  async loadLastPosition(uid: string, meetingId: string): Promise<SegmentPosition | null> {
    const pageNumbers = (await this.listPages(uid, meetingId)).reverse();
    const lastPageNumber = pageNumbers[0];
    if (lastPageNumber === undefined) return null;

    const lastPageEndIndex = (lastPageNumber + 1) * SEGMENTS_PER_PAGE - 1;
    for (const pageNumber of pageNumbers) {
      const key = getSegmentPageKey(uid, meetingId, pageNumber);
      const segment = (await this.records.read(key, segmentPageSchema))?.at(-1);
      if (!segment) continue;
      const index = pageNumber === lastPageNumber ? segment.index : lastPageEndIndex;
      return { index, endMs: segment.endMs };
    }
    return { index: lastPageEndIndex, endMs: 0 };
  }

  /**
   * Resolves to the segment stored under that index, which is the earlier one if the index was
   * taken, or to null if the meeting is deleted.
   */
  async addSegment(uid: string, segment: Segment): Promise<Segment | null> {
    const key = getSegmentPageKey(uid, segment.meetingId, getPageNumber(segment.index));
    const hasSameIndex = ({ index }: Segment): boolean => index === segment.index;
    const savedPage = await this.records.update(key, segmentPageSchema, (page) =>
      page?.some(hasSameIndex)
        ? page
        : [...(page ?? []), segment].sort((a, b) => a.index - b.index),
    );
    return savedPage?.find(hasSameIndex) ?? null;
  }

  /** Applies `updateSegment` to the stored segments with `indexes`, and resolves to the results. */
  async updateSegments(
    uid: string,
    meetingId: string,
    indexes: readonly number[],
    updateSegment: (segment: Segment) => Segment,
  ): Promise<Segment[]> {
    const isTarget = (segment: Segment): boolean => indexes.includes(segment.index);
    const updatedSegments: Segment[] = [];
    for (const pageNumber of new Set(indexes.map(getPageNumber))) {
      const savedPage = await this.records.update(
        getSegmentPageKey(uid, meetingId, pageNumber),
        segmentPageSchema,
        (page) =>
          page && page.map((segment) => (isTarget(segment) ? updateSegment(segment) : segment)),
      );
      updatedSegments.push(...(savedPage ?? []).filter(isTarget));
    }
    return updatedSegments;
  }

  private async listPages(uid: string, meetingId: string): Promise<number[]> {
    const keys = await this.records.listKeys(getMeetingPrefix(uid, meetingId));
    return groupPagesByMeeting(keys).get(meetingId) ?? [];
  }
}
