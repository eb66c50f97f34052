import type { Translation } from '../../types';
import type { meetings as en } from '../en/meetings';

export const meetings: Translation<typeof en> = {};
