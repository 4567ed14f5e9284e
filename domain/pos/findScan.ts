/** A hardware scanner types into whichever field has the focus. This tells its keys from a person's. */
import { sortBy } from 'es-toolkit';

/** One change of a field's text. */
export interface TextEdit {
  time: number;
  textBefore: string;
  text: string;
}

/** Any longer pause is as likely as this one to separate typing from a scan. */
const MAX_RANKED_PAUSE_MS = 500;
/** No person sustains this pace. It is a mean because a render can delay any single key. */
const MAX_MEAN_KEY_INTERVAL_MS = 80;
/** A typist can reach the pace above for a few digits, but not this one. */
const MAX_BURST_KEY_INTERVAL_MS = 30;
const MIN_CODE_LENGTH = 5;
/** Nobody types a product's code of this length by chance, at any pace. */
const LONG_CODE_LENGTH = 8;

/** What each kind of field takes for a scan even though no product has that code. */
const UNKNOWN_CODE_PATTERNS = {
  cartQuantity: { inBurst: null, atScannerPace: /^[^.,]+$/, atAnyPace: /^\d{8,}$/ },
  number: { inBurst: /^[^.,]{8,}$/, atScannerPace: /^[^.,]{12,}$/, atAnyPace: /^\d{12,}$/ },
  // A pasted transfer number or a typed CUIT is as long as a barcode.
  text: { inBurst: /^\d{8,}$/, atScannerPace: /^\d{12,}$/, atAnyPace: null },
  // The field is meant for codes that can be scanned, such as coupons.
  code: { inBurst: null, atScannerPace: null, atAnyPace: null },
};

export type ScanFieldKind = keyof typeof UNKNOWN_CODE_PATTERNS;

interface ScanOptions {
  kind: ScanFieldKind;
  isProductCode(code: string): boolean;
}

/** The codes that turn into `finalText` if `edit` typed their first key, at any caret position. */
function listKeyedCodes({ text }: TextEdit, finalText: string): string[] {
  return Array.from({ length: text.length }, (_, index) => index).flatMap((index) => {
    const suffix = text.slice(index + 1);
    const isMatch = finalText.startsWith(text.slice(0, index + 1)) && finalText.endsWith(suffix);
    return isMatch ? [finalText.slice(index, finalText.length - suffix.length)] : [];
  });
}

function listCodes(edit: TextEdit, remainingEditCount: number, finalText: string): string[] {
  const { textBefore, text } = edit;
  // Some scanners commit the whole code in one edit.
  if (remainingEditCount === 1) {
    const appended = text.startsWith(textBefore) ? text.slice(textBefore.length) : text;
    return appended.length > 1 ? [text, appended] : [];
  }
  return listKeyedCodes(edit, finalText).filter((code) => code.length === remainingEditCount);
}

/** Finds a scan at the end of `edits`, oldest first. `firstEdit` is the one that started it. */
export function findScan<Edit extends TextEdit>(
  edits: readonly Edit[],
  { kind, isProductCode }: ScanOptions,
): { code: string; firstEdit: Edit } | null {
  const lastEdit = edits.at(-1);
  if (!lastEdit) return null;
  const { inBurst, atScannerPace, atAnyPace } = UNKNOWN_CODE_PATTERNS[kind];

  const candidates = edits.flatMap((firstEdit, index) => {
    const editCount = edits.length - index;
    const codes = listCodes(firstEdit, editCount, lastEdit.text);
    // A key that replaces a selection of that same character makes no edit.
    const mayLackFirstKey = index === 0 && firstEdit.textBefore === lastEdit.text[0];
    if (mayLackFirstKey && lastEdit.text.length === editCount + 1) codes.unshift(lastEdit.text);

    const duration = lastEdit.time - firstEdit.time;
    const isScannerPace = editCount > 1 && duration <= editCount * MAX_MEAN_KEY_INTERVAL_MS;
    const isBurst = editCount > 1 && duration <= editCount * MAX_BURST_KEY_INTERVAL_MS;
    const previousTime = edits[index - 1]?.time ?? -Infinity;
    const pause = Math.min(firstEdit.time - previousTime, MAX_RANKED_PAUSE_MS);
    // The catalog ignores leading zeros, so only the pace tells that the zero of "10" was typed.
    const nextKeyDelay = (edits[index + 1]?.time ?? 0) - firstEdit.time;
    const isTypedKey = index > 0 && nextKeyDelay > MAX_MEAN_KEY_INTERVAL_MS;
    return codes
      .filter((code) => code.length >= MIN_CODE_LENGTH && !(isTypedKey && code.startsWith('0')))
      .flatMap((code) => {
        const isLongProductCode = code.length >= LONG_CODE_LENGTH && isProductCode(code);
        const isScan =
          isLongProductCode ||
          atAnyPace?.test(code) ||
          (isBurst && inBurst?.test(code)) ||
          (isScannerPace && (atScannerPace?.test(code) || isProductCode(code)));
        return isScan ? [{ code, firstEdit, isLongProductCode, pause }] : [];
      });
  });
  // The sort is stable, so a tie goes to the latest start, which keeps the most typed text.
  const best = sortBy(candidates, [(scan) => Number(scan.isLongProductCode), 'pause']).at(-1);
  return best ? { code: best.code, firstEdit: best.firstEdit } : null;
}
