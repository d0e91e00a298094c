/** One value for each of the two users of a game or a Hello. */
export type Pair<Value> = [Value, Value];

export type PairIndex = 0 | 1;

export const PAIR_INDEXES: Pair<PairIndex> = [0, 1];

export function getOtherIndex(index: PairIndex): PairIndex {
  return index === 0 ? 1 : 0;
}

export function setPairValue<Value>(pair: Pair<Value>, index: PairIndex, value: Value): Pair<Value> {
  return index === 0 ? [value, pair[1]] : [pair[0], value];
}

/** `value` must be one of the two. */
export function getPairIndex<Value>(pair: Pair<Value>, value: Value): PairIndex {
  return pair[0] === value ? 0 : 1;
}
