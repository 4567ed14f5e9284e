import { sum } from 'es-toolkit';

const ALIAS_PATTERN = /^(?=.*[a-z])[a-z0-9.-]{6,20}$/i;
const BANK_WEIGHTS = [7, 1, 3, 9, 7, 1, 3];
const ACCOUNT_WEIGHTS = [3, 9, 7, 1, 3, 9, 7, 1, 3, 9, 7, 1, 3];

function hasValidCheckDigit(block: string, weights: number[]): boolean {
  const weightedSum = sum(weights.map((weight, index) => weight * Number(block[index])));
  return (10 - (weightedSum % 10)) % 10 === Number(block[weights.length]);
}

/** A CBU or a CVU: two blocks of 8 and 14 digits, each ending in a check digit. */
function isValidCbu(text: string): boolean {
  return (
    /^\d{22}$/.test(text) &&
    hasValidCheckDigit(text.slice(0, 8), BANK_WEIGHTS) &&
    hasValidCheckDigit(text.slice(8), ACCOUNT_WEIGHTS)
  );
}

export function isValidBankAccount(text: string): boolean {
  return ALIAS_PATTERN.test(text) || isValidCbu(text);
}

export function formatBankAccount({
  account,
  holder,
}: Record<'account' | 'holder', string | null>) {
  if (!account) return null;
  const label = `${isValidCbu(account) ? 'CBU' : 'Alias'} ${account}`;
  return holder ? `${label} (titular: ${holder})` : label;
}
