export default function BannerHost(): null {
  return null;
}
