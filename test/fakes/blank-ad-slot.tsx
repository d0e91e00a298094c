export default function BlankAdSlot(): null {
  return null;
}
