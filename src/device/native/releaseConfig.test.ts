import { parseReleaseConfig } from './releaseConfig';

const PRIMARY_PIN = `${'A'.repeat(43)}=`;
const BACKUP_PIN = `${'b+/'.repeat(14)}0=`;

const VARIABLES = {
  API_URL: 'https://api.runback.test:8443/v1/',
  API_PRIMARY_PIN: PRIMARY_PIN,
  API_BACKUP_PIN: BACKUP_PIN,
  PRIVACY_POLICY_URL: 'https://runback.test/privacy',
  TERMS_OF_USE_URL: 'https://runback.test/terms',
};

it('returns the API URL without its trailing slash, and its host name', () => {
  expect(parseReleaseConfig(VARIABLES)).toEqual({
    apiUrl: 'https://api.runback.test:8443/v1',
    apiHostName: 'api.runback.test',
    publicKeyHashes: [PRIMARY_PIN, BACKUP_PIN],
    privacyPolicyUrl: 'https://runback.test/privacy',
    termsOfUseUrl: 'https://runback.test/terms',
  });
});

it.each(Object.keys(VARIABLES))('names %s when it is missing', name => {
  expect(() => parseReleaseConfig({ ...VARIABLES, [name]: undefined })).toThrow(`${name} is missing`);
});

it('rejects an API URL without TLS', () => {
  expect(() => parseReleaseConfig({ ...VARIABLES, API_URL: 'http://api.runback.test' })).toThrow(
    'API_URL is http://api.runback.test, expected an https URL',
  );
});

it('rejects a pin with an algorithm prefix', () => {
  expect(() => parseReleaseConfig({ ...VARIABLES, API_PRIMARY_PIN: `sha256/${PRIMARY_PIN}` })).toThrow(
    'expected a SHA-256 hash in Base64',
  );
});

it('rejects two equal pins', () => {
  expect(() => parseReleaseConfig({ ...VARIABLES, API_BACKUP_PIN: PRIMARY_PIN })).toThrow(
    'API_BACKUP_PIN equals API_PRIMARY_PIN',
  );
});
