/** Snapshots arrive in any order, so the highest version wins. */
export function selectNewerSnapshot<Snapshot extends { version: number }>(
  known: Snapshot | undefined,
  received: Snapshot,
): Snapshot {
  return known && known.version > received.version ? known : received;
}
