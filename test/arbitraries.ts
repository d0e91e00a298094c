import type { Arbitrary } from 'fast-check';

/** The type of the values that an arbitrary generates. */
export type ValueOf<Source> = Source extends Arbitrary<infer Value> ? Value : never;
