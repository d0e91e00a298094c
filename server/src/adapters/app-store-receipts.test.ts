import { X509Certificate } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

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

describe('a chain that has been verified before', () => {
  async function createVerifiedChain() {
    const chain = await createCertificateChain();
    const { config, jws } = await signTransaction(chain);
    await verifyAppStoreReceipt(config, jws);
    return { chain, config, jws };
  }

  it('is not verified again', async () => {
    const { config, jws } = await createVerifiedChain();
    const verifySpy = vi.spyOn(X509Certificate.prototype, 'verify');
    onTestFinished(() => verifySpy.mockRestore());

    await verifyAppStoreReceipt(config, jws);

    expect(verifySpy).not.toHaveBeenCalled();
  });

  it.each(['1990-01-01', '2050-01-01'])('is rejected for a transaction signed on %s', async (signedDate) => {
    const { chain } = await createVerifiedChain();
    const { config, jws } = await signTransaction(chain, { signedDate: Date.parse(signedDate) });

    await expect(verifyAppStoreReceipt(config, jws)).rejects.toThrow('was not valid at signedDate');
  });

  it('is rejected under another root', async () => {
    const [{ jws }, { config }] = [await createVerifiedChain(), await createVerifiedChain()];

    await expect(verifyAppStoreReceipt(config, jws)).rejects.toThrow('does not lead to the configured root');
  });
});
