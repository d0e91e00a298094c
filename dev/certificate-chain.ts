// @peculiar/x509 needs this polyfill before it loads.
import 'reflect-metadata';

import { webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

import { INTERMEDIATE_EXTENSION_OID, LEAF_EXTENSION_OID } from '../server/src/adapters/app-store-receipts';

const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

interface Signer {
  name: string;
  privateKey: webcrypto.CryptoKey;
  /** DER in base64. */
  certificate: string;
}

export interface CertificateChain {
  leaf: Signer;
  intermediate: Signer;
  root: Signer;
}

/** Without `issuer`, the certificate is self-signed. */
async function createSigner(name: string, extensions: Extension[], issuer?: Signer): Promise<Signer> {
  const { privateKey, publicKey } = await webcrypto.subtle.generateKey(ES256, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ES256,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { name, privateKey, certificate: certificate.toString('base64') };
}

/** Creates a chain shaped like the App Store's, under a new root. */
export async function createCertificateChain({
  leafOid = LEAF_EXTENSION_OID,
  intermediateOid = INTERMEDIATE_EXTENSION_OID,
} = {}): Promise<CertificateChain> {
  const authority = new BasicConstraintsExtension(true);
  const root = await createSigner('CN=Test Root', [authority]);
  const intermediateExtensions = [authority, new Extension(intermediateOid, false, ASN1_NULL)];
  const intermediate = await createSigner('CN=Test Intermediate', intermediateExtensions, root);
  const leaf = await createSigner('CN=Test Receipt Signing', [new Extension(leafOid, false, ASN1_NULL)], intermediate);
  return { leaf, intermediate, root };
}
