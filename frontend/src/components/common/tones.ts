import type { ColorName } from '../../styles/colors';

export type Tone = 'info' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { content: ColorName; ground: ColorName }> = {
  info: { content: 'primary', ground: 'chip' },
  warning: { content: 'warning', ground: 'warningTint' },
  error: { content: 'error', ground: 'errorTint' },
};
