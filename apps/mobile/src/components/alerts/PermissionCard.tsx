export default function PermissionCard(): null {
  return null;
}
