export default function StreakBadge(): null {
  return null;
}
