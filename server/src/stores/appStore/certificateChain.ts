import { X509Certificate, type KeyObject } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { createInvalidProofError } from '../purchaseVerifier.ts';

/** Apple's root also anchors certificates issued to developers. These extensions mark the App Store's own chain. */
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const CHAIN_LENGTH = 3;

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { extensions } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions?.some(extension => extension.extnID === oid) ?? false;
}

function isValidAt(certificate: X509Certificate, time: Date): boolean {
  return new Date(certificate.validFrom) <= time && time <= new Date(certificate.validTo);
}

/** Returns the leaf's public key. `x5c` lists leaf, intermediate and root; its own root is never trusted. */
export function verifyCertificateChain(x5c: string[], root: X509Certificate, signedAt: Date): KeyObject {
  const [leaf, intermediate] = x5c.map(text => new X509Certificate(Buffer.from(text, 'base64')));
  if (!leaf || !intermediate || x5c.length !== CHAIN_LENGTH) {
    throw createInvalidProofError(`x5c has length ${x5c.length}, expected ${CHAIN_LENGTH}`);
  }
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw createInvalidProofError('x5c does not chain to the configured root certificate');
  }
  if (leaf.ca || !hasExtension(leaf, LEAF_MARKER_OID) || !hasExtension(intermediate, INTERMEDIATE_MARKER_OID)) {
    throw createInvalidProofError('x5c is not an App Store signing chain');
  }
  if (![leaf, intermediate, root].every(certificate => isValidAt(certificate, signedAt))) {
    throw createInvalidProofError('a certificate of the chain was not valid at signedDate');
  }
  return leaf.publicKey;
}
