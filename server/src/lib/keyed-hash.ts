import { createHmac } from 'node:crypto';

/** HMAC-SHA-256 of `value`. `purpose` separates the uses of one secret, so no hash is valid for another use. */
export function createKeyedHash(secret: string, purpose: string, value: string): Buffer {
  return createHmac('sha256', secret).update(`${purpose}\n${value}`).digest();
}
