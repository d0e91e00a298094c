import { describe, expect, it } from 'vitest';

import { recordChoice, toDecision } from './private-choices';

describe('toDecision', () => {
  it.each([null, 'yes', 'no'] as const)('is pending before choosing, when the other choice is %s', (otherChoice) => {
    expect(toDecision([null, otherChoice], 0, false)).toEqual({ ownChoice: null, outcome: 'pending' });
  });

  it.each([null, 'yes', 'no'] as const)('answers a no at once, when the other choice is %s', (otherChoice) => {
    expect(toDecision([otherChoice, 'no'], 1, false)).toEqual({ ownChoice: 'no', outcome: 'not_matched' });
  });

  it.each([null, 'no'] as const)('answers a yes only at the deadline, when the other choice is %s', (otherChoice) => {
    expect(toDecision(['yes', otherChoice], 0, false).outcome).toBe('pending');
    expect(toDecision(['yes', otherChoice], 0, true).outcome).toBe('not_matched');
  });

  it('matches two yeses', () => {
    expect(toDecision(['yes', 'yes'], 0, true)).toEqual({ ownChoice: 'yes', outcome: 'matched' });
  });
});

describe('recordChoice', () => {
  it("keeps the other user's choice", () => {
    expect(recordChoice(['no', null], 1, 'yes')).toEqual(['no', 'yes']);
  });

  it('refuses a second choice', () => {
    expect(() => recordChoice(['no', null], 0, 'yes')).toThrow("You've already made your choice.");
  });
});
