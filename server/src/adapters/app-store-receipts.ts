// @peculiar/x509 needs this polyfill before it loads.
import 'reflect-metadata';

import { type KeyObject, X509Certificate } from 'node:crypto';

import * as x509 from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { LruMap } from 'toad-cache';
import { z } from 'zod';

import type { StoreConfig, VerifiedReceipt } from './verified-receipt';

// Apple's root signs many certificates. These extensions mark the two that may sign receipts.
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';
const MAX_CACHED_CHAIN_COUNT = 16;

const headerSchema = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) });

const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  appAccountToken: z.string().toLowerCase(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

interface VerifiedChain {
  leafKey: KeyObject;
  /** The period in which the leaf and the intermediate are both valid. */
  validFromMs: number;
  validToMs: number;
}

// Nearly all receipts carry the same chain, and verifying it is most of the cost of a purchase.
const verifiedChains = new LruMap<VerifiedChain>(MAX_CACHED_CHAIN_COUNT);

function parseCertificate(base64: string): X509Certificate {
  return new X509Certificate(Buffer.from(base64, 'base64'));
}

function assertIssuedBy(certificate: X509Certificate, issuer: X509Certificate, oid: string): void {
  if (!issuer.ca || !certificate.verify(issuer.publicKey)) throw new Error('x5c does not lead to the configured root');
  if (!new x509.X509Certificate(certificate.toString()).getExtension(oid)) {
    throw new Error(`A certificate in x5c lacks the extension ${oid}`);
  }
}

/** Checks all but the dates, which depend on the receipt. Only a success is cached. */
function verifyChain(leafBase64: string, intermediateBase64: string, rootBase64: string): VerifiedChain {
  const cacheKey = [leafBase64, intermediateBase64, rootBase64].join();
  const cachedChain = verifiedChains.get(cacheKey);
  if (cachedChain) return cachedChain;

  const leaf = parseCertificate(leafBase64);
  const intermediate = parseCertificate(intermediateBase64);
  assertIssuedBy(intermediate, parseCertificate(rootBase64), INTERMEDIATE_EXTENSION_OID);
  assertIssuedBy(leaf, intermediate, LEAF_EXTENSION_OID);
  const chain = {
    leafKey: leaf.publicKey,
    validFromMs: Math.max(Date.parse(leaf.validFrom), Date.parse(intermediate.validFrom)),
    validToMs: Math.min(Date.parse(leaf.validTo), Date.parse(intermediate.validTo)),
  };
  verifiedChains.set(cacheKey, chain);
  return chain;
}

/** Verifies a StoreKit transaction, an ES256 JWS. Throws an error that names the failed check. */
export async function verifyAppStoreReceipt(config: StoreConfig, signedTransaction: string): Promise<VerifiedReceipt> {
  if (!config.appStoreRootCertificate) throw new Error('APP_STORE_ROOT_CERTIFICATE is not set');
  const { x5c } = headerSchema.parse(decodeProtectedHeader(signedTransaction));
  // The root in x5c is the sender's own claim, so only the configured one counts.
  const chain = verifyChain(x5c[0], x5c[1], config.appStoreRootCertificate);

  const { payload } = await compactVerify(signedTransaction, chain.leafKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(JSON.parse(Buffer.from(payload).toString()));
  if (transaction.signedDate < chain.validFromMs || transaction.signedDate > chain.validToMs) {
    throw new Error(`A certificate in x5c was not valid at signedDate ${transaction.signedDate}`);
  }

  const { bundleId, environment, transactionId, productId, appAccountToken, revocationDate } = transaction;
  if (bundleId !== config.bundleId) throw new Error(`bundleId must be ${config.bundleId}, received ${bundleId}`);
  if (environment !== config.appStoreEnvironment) {
    throw new Error(`environment must be ${config.appStoreEnvironment}, received ${environment}`);
  }
  return { transactionId, productId, userId: appAccountToken, state: revocationDate ? 'refunded' : 'paid' };
}
