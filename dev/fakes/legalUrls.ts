export const FAKE_LEGAL_URLS = {
  privacyPolicyUrl: 'https://example.com/privacy',
  termsOfUseUrl: 'https://example.com/terms',
};
