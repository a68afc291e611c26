export default function LiveActivitySetting(): null {
  return null;
}
