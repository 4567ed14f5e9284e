/** On a phone a scanner's keys reach only the focused field, so they cannot be redirected. */
export function useMisdirectedScan(_onScan: (barcode: string) => void): void {}
