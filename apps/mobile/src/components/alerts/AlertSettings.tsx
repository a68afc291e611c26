export default function AlertSettings(): null {
  return null;
}
