import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';

import { idSchema } from '@charmade/contract/primitives';
import { goldProductIdSchema, type Receipt } from '@charmade/contract/purchases';
import type { FastifyInstance } from 'fastify';
import { CompactSign } from 'jose';
import { z } from 'zod';

import { type CertificateChain, createCertificateChain } from './certificate-chain';
import type { Config } from '../server/src/lib/config';

const BUNDLE_ID = 'app.charmade';

const receiptRequestSchema = z.object({
  store: z.enum(['app_store', 'google_play']),
  userId: idSchema,
  productId: goldProductIdSchema,
});

interface TestPurchase extends z.infer<typeof receiptRequestSchema> {
  transactionId?: string;
  isRefunded?: boolean;
  /** Replaces fields of the signed JSON. */
  overrides?: object;
}

/** Signs receipts in the formats of both stores, with keys that exist only in this process. */
export interface TestStore {
  /** The `stores` configuration of a server that trusts these keys. */
  config: Config['stores'];
  signReceipt(purchase: TestPurchase): Promise<Receipt>;
}

export async function createTestStore(chain?: CertificateChain): Promise<TestStore> {
  const { leaf, intermediate, root } = chain ?? (await createCertificateChain());
  const googlePlayKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

  async function signAppStoreReceipt(purchase: TestPurchase): Promise<Receipt> {
    const transaction = {
      transactionId: purchase.transactionId ?? randomUUID(),
      bundleId: BUNDLE_ID,
      productId: purchase.productId,
      environment: 'Sandbox',
      appAccountToken: purchase.userId,
      signedDate: Date.now(),
      revocationDate: purchase.isRefunded ? Date.now() : undefined,
      ...purchase.overrides,
    };
    const signedTransaction = await new CompactSign(Buffer.from(JSON.stringify(transaction)))
      .setProtectedHeader({ alg: 'ES256', x5c: [leaf.certificate, intermediate.certificate, root.certificate] })
      .sign(leaf.privateKey);
    return { store: 'app_store', signedTransaction };
  }

  async function signGooglePlayReceipt(purchase: TestPurchase): Promise<Receipt> {
    const purchaseJson = JSON.stringify({
      packageName: BUNDLE_ID,
      productId: purchase.productId,
      purchaseState: purchase.isRefunded ? 2 : 0,
      purchaseToken: purchase.transactionId ?? randomUUID(),
      obfuscatedAccountId: purchase.userId,
      ...purchase.overrides,
    });
    const signature = sign('sha1', Buffer.from(purchaseJson), googlePlayKeys.privateKey).toString('base64');
    return { store: 'google_play', purchaseJson, signature };
  }

  return {
    config: {
      bundleId: BUNDLE_ID,
      appStoreEnvironment: 'Sandbox',
      appStoreRootCertificate: root.certificate,
      googlePlayPublicKey: googlePlayKeys.publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    },
    signReceipt: (purchase) =>
      purchase.store === 'app_store' ? signAppStoreReceipt(purchase) : signGooglePlayReceipt(purchase),
  };
}

/** Adds the route from which the fake `Billing` gets its receipts. */
export function registerTestStoreRoute(app: FastifyInstance, store: TestStore): void {
  app.post<{ Body: z.infer<typeof receiptRequestSchema> }>(
    '/dev/receipts',
    { config: { access: 'public' }, schema: { body: receiptRequestSchema } },
    (request) => store.signReceipt(request.body),
  );
}
