import { expect, it } from 'vitest';

import { setAnswer, useAnswerStore } from './answers';
import { useSessionStore } from './session';

it("discards a member's answers at sign-out", () => {
  useSessionStore.setState({ status: 'signed_in' });
  setAnswer('user-id', { kind: 'like', isSaved: true });

  useSessionStore.setState({ status: 'signed_out' });

  expect(useAnswerStore.getState().answers).toEqual({});
});
