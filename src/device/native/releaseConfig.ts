interface ReleaseConfig {
  apiUrl: string;
  apiHostName: string;
  /** SHA-256 hashes of the API's current public key and its backup, in Base64. */
  publicKeyHashes: string[];
  privacyPolicyUrl: string;
  termsOfUseUrl: string;
}

interface Format {
  pattern: RegExp;
  description: string;
}

const URL_FORMAT: Format = { pattern: /^https:\/\/([a-z\d.-]+)(:\d+)?(\/\S*)?$/, description: 'an https URL' };
const PIN_FORMAT: Format = { pattern: /^[A-Za-z\d+/]{43}=$/, description: 'a SHA-256 hash in Base64' };

/** Throws an error that names each missing or malformed variable. */
export function parseReleaseConfig(variables: Record<string, string | undefined>): ReleaseConfig {
  const errorMessages: string[] = [];

  function readVariable(name: string, format: Format): string {
    const value = variables[name]?.trim() ?? '';
    if (!format.pattern.test(value)) {
      errorMessages.push(`${name} is ${value || 'missing'}, expected ${format.description}`);
    }
    return value;
  }

  const apiUrl = readVariable('API_URL', URL_FORMAT).replace(/\/+$/, '');
  const primaryPin = readVariable('API_PRIMARY_PIN', PIN_FORMAT);
  const backupPin = readVariable('API_BACKUP_PIN', PIN_FORMAT);
  const privacyPolicyUrl = readVariable('PRIVACY_POLICY_URL', URL_FORMAT);
  const termsOfUseUrl = readVariable('TERMS_OF_USE_URL', URL_FORMAT);
  if (backupPin !== '' && backupPin === primaryPin) {
    errorMessages.push('API_BACKUP_PIN equals API_PRIMARY_PIN, expected the hash of a second key');
  }
  if (errorMessages.length > 0) {
    throw new Error(`invalid .env: ${errorMessages.join('; ')}`);
  }

  const apiHostName = apiUrl.replace(URL_FORMAT.pattern, '$1');
  return { apiUrl, apiHostName, publicKeyHashes: [primaryPin, backupPin], privacyPolicyUrl, termsOfUseUrl };
}
