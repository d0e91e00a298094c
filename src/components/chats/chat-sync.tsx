export default function ChatSync(): null {
  return null;
}
