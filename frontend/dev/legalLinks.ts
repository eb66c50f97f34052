import type { LegalLinks } from '../src/types/services';

export const DEV_LEGAL_LINKS: LegalLinks = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};
