import type { Translation } from '../../types';
import type { paywall as en } from '../en/paywall';

export const paywall: Translation<typeof en> = {};
