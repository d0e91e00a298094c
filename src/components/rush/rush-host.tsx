export default function RushHost(): null {
  return null;
}
