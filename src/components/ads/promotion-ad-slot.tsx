export default function PromotionAdSlot(): null {
  return null;
}
