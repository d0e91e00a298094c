import { extractDigits } from '@charmade/contract/digits';
import { SIGN_IN_CODE_LENGTH } from '@charmade/contract/sessions';

/** Returns the code after its field has changed to `text`. A whole pasted code replaces the digits typed before. */
export function applyCodeInput(currentCode: string, text: string): string {
  const digits = extractDigits(text);
  const addedDigits = digits.slice(currentCode.length);
  return (addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : digits).slice(0, SIGN_IN_CODE_LENGTH);
}
