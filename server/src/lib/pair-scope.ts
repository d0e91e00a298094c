/** Selects what `userId` shares with `partnerId`, or with anyone when `partnerId` is null. */
export interface PairScope {
  userId: string;
  partnerId: string | null;
}
