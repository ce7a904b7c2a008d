import { generateKeyPairSync, randomUUID, sign, X509Certificate } from 'node:crypto';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { SignJWT } from 'jose';

const COMMON_NAME_OID = '2.5.4.3';
const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });
const DER_NULL = new Uint8Array([5, 0]);

function buildName(commonName) {
  const value = new x509.AttributeValue({ utf8String: commonName });
  const attribute = new x509.AttributeTypeAndValue({ type: COMMON_NAME_OID, value });
  return new x509.Name([new x509.RelativeDistinguishedName([attribute])]);
}

function buildExtension(oid, value) {
  return new x509.Extension({ extnID: oid, extnValue: new OctetString(value) });
}

/** The certificate is self-signed unless `issuer` is given. */
export function createCertificate({
  name,
  isAuthority = true,
  markerOids = [],
  validFrom = '2026-01-01',
  validTo = '2028-01-01',
  issuer = undefined,
}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: new Uint8Array([1]).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: buildName(signer.name),
    subject: buildName(name),
    validity: new x509.Validity({ notBefore: new Date(validFrom), notAfter: new Date(validTo) }),
    subjectPublicKeyInfo: AsnConvert.parse(
      publicKey.export({ type: 'spki', format: 'der' }),
      x509.SubjectPublicKeyInfo,
    ),
    extensions: new x509.Extensions([
      buildExtension(x509.id_ce_basicConstraints, AsnConvert.serialize(new x509.BasicConstraints({ cA: isAuthority }))),
      ...markerOids.map(oid => buildExtension(oid, DER_NULL)),
    ]),
  });
  const signature = sign('sha256', Buffer.from(AsnConvert.serialize(tbsCertificate)), signer.privateKey);
  const certificate = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signatureValue: new Uint8Array(signature).buffer,
  });
  return { name, privateKey, certificate: new X509Certificate(Buffer.from(AsnConvert.serialize(certificate))) };
}

/** Returns `[leaf, intermediate, root]` with the extensions of Apple's chain. */
export function createChain(root, { intermediate: intermediateFields = {}, leaf: leafFields = {} } = {}) {
  const intermediate = createCertificate({
    name: 'Test Intermediate',
    markerOids: ['1.2.840.113635.100.6.2.1'],
    issuer: root,
    ...intermediateFields,
  });
  const leaf = createCertificate({
    name: 'Test Leaf',
    isAuthority: false,
    markerOids: ['1.2.840.113635.100.6.11.1'],
    issuer: intermediate,
    ...leafFields,
  });
  return [leaf, intermediate, root];
}

function signPayload(chain, payload) {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: 'ES256', x5c: chain.map(({ certificate }) => certificate.raw.toString('base64')) })
    .sign(chain[0].privateKey);
}

export function signTransaction(chain, fields = {}) {
  return signPayload(chain, {
    originalTransactionId: randomUUID(),
    bundleId: 'app.runback',
    productId: 'app.runback.pro.monthly',
    type: 'Auto-Renewable Subscription',
    environment: 'Production',
    purchaseDate: Date.parse('2027-01-01'),
    expiresDate: Date.parse('2027-02-01'),
    signedDate: Date.parse('2027-01-02'),
    ...fields,
  });
}

export function signNotification(chain, notificationType, signedTransactionInfo?) {
  return signPayload(chain, {
    notificationType,
    notificationUUID: randomUUID(),
    version: '2.0',
    signedDate: Date.parse('2027-01-08'),
    data: { bundleId: 'app.runback', environment: 'Production', signedTransactionInfo },
  });
}
