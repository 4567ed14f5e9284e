import { sum } from 'es-toolkit';

const CUIT_PATTERN = /^(20|23|24|27|30|33|34|50|51|55)\d{9}$/;
const DIGIT_WEIGHTS = [5, 4, 3, 2, 7, 6, 5, 4, 3, 2];

export function normalizeCuit(text: string): string {
  return text.replace(/[\s.-]/g, '');
}

export function computeCuitCheckDigit(digits: string): number {
  const weightedSum = sum(DIGIT_WEIGHTS.map((weight, index) => weight * Number(digits[index])));
  const checkDigit = (11 - (weightedSum % 11)) % 11;
  return checkDigit === 10 ? 9 : checkDigit;
}

/** Why a normalized CUIT is invalid, in the user's words, or null when it is valid. */
export function findCuitError(cuit: string): string | null {
  if (!/^\d{11}$/.test(cuit)) return 'El CUIT tiene 11 dígitos, por ejemplo 30-71234567-1.';
  if (!CUIT_PATTERN.test(cuit)) return `Ningún CUIT empieza con ${cuit.slice(0, 2)}. Revisalo.`;
  if (computeCuitCheckDigit(cuit) !== Number(cuit[10])) {
    return 'El dígito verificador no coincide. Revisá el CUIT.';
  }
  return null;
}

export function formatCuit(cuit: string): string {
  return `${cuit.slice(0, 2)}-${cuit.slice(2, 10)}-${cuit.slice(10)}`;
}
