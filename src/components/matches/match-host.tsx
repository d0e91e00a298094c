export default function MatchHost(): null {
  return null;
}
