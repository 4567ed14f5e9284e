export function useUnreadOrderCount(): number {
  return 0;
}
