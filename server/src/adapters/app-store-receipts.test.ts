import { expect, it } from 'vitest';

import { verifyAppStoreReceipt } from './app-store-receipts';
import { createCertificateChain } from '../../../dev/certificate-chain';
import { createTestStore } from '../../../dev/test-store';

async function signTransaction(chain, overrides = {}) {
  const store = await createTestStore(chain);
  const receipt = await store.signReceipt({ store: 'app_store', userId: 'user', productId: 'gold_1_week', overrides });
  return { config: store.config, jws: receipt.signedTransaction };
}

it.each([{ leafOid: '1.2.3' }, { intermediateOid: '1.2.3' }])('rejects a chain with %o', async (options) => {
  const { config, jws } = await signTransaction(await createCertificateChain(options));

  await expect(verifyAppStoreReceipt(config, jws)).rejects.toThrow('lacks the extension');
});

it('rejects a foreign leaf in front of a genuine intermediate', async () => {
  const { leaf } = await createCertificateChain();
  const { config, jws } = await signTransaction({ ...(await createCertificateChain()), leaf });

  await expect(verifyAppStoreReceipt(config, jws)).rejects.toThrow('does not lead to the configured root');
});

it('rejects a transaction signed after its certificates expired', async () => {
  const { config, jws } = await signTransaction(undefined, { signedDate: Date.parse('2050-01-01') });

  await expect(verifyAppStoreReceipt(config, jws)).rejects.toThrow('was not valid at signedDate');
});

it('rejects a payload that was changed after signing', async () => {
  const { config, jws } = await signTransaction(undefined);
  const [header, payload, signature] = jws.split('.');
  const changedJson = Buffer.from(payload, 'base64url').toString().replace('gold_1_week', 'gold_3_months');
  const changedJws = [header, Buffer.from(changedJson).toString('base64url'), signature].join('.');

  await expect(verifyAppStoreReceipt(config, changedJws)).rejects.toThrow('signature verification failed');
});

it('rejects every transaction when no root is configured', async () => {
  const { config, jws } = await signTransaction(undefined);

  const verification = verifyAppStoreReceipt({ ...config, appStoreRootCertificate: undefined }, jws);

  await expect(verification).rejects.toThrow('APP_STORE_ROOT_CERTIFICATE is not set');
});
