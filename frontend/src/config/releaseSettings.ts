import { z } from 'zod';

const httpsUrl = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });
const requiredText = z.string({ error: 'is required' }).trim().min(1, 'is required');

const releaseSettingsSchema = z.object({
  EXPO_PUBLIC_API_URL: httpsUrl,
  EXPO_PUBLIC_TERMS_URL: httpsUrl,
  EXPO_PUBLIC_PRIVACY_URL: httpsUrl,
  EXPO_PUBLIC_PLAN_PRODUCT_ID: requiredText,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: requiredText,
});

export type ReleaseSettings = z.infer<typeof releaseSettingsSchema>;

/** Throws an error that names every missing or invalid setting. */
export function readReleaseSettings(): ReleaseSettings {
  // Expo inlines a variable only where it is written as `process.env.NAME`.
  const result = releaseSettingsSchema.safeParse({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    EXPO_PUBLIC_PLAN_PRODUCT_ID: process.env.EXPO_PUBLIC_PLAN_PRODUCT_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid release settings (see frontend/.env.example): ${problems.join('; ')}.`);
}
