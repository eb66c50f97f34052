import type { Translation } from '../../types';
import type { auth as en } from '../en/auth';

export const auth: Translation<typeof en> = {};
