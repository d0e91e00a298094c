export default function InviteHost(): null {
  return null;
}
