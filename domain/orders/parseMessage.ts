/** Splits an order written in everyday Spanish into items, each with a quantity and its words. */
import { ONE_UNIT, parseQuantity, type Quantity } from '../numbers/quantity';
import { normalizeText } from '../text/search';
import { extractMeasure, type Measure } from './measures';

export interface MessageItem {
  /** The part of the message that names this item. */
  text: string;
  /** How many were asked for, or null when the message does not say. */
  count: Quantity | null;
  /** A pack size, or the amount of a product sold by weight, length or volume. */
  measure: Measure | null;
  sizePreference: 'largest' | 'smallest' | null;
  /** Stems of the words that describe the product. */
  terms: string[];
}

const MAX_ITEM_COUNT = 50;

/**
 * A comma before a digit is decimal, ", talle" and ", color" continue an item, and "y medio"
 * continues a quantity unless a unit follows.
 */
const ITEM_SEPARATOR =
  /[\n;+!?]|[,.](?!\d| *(?:en )?(?:talle|color)\b)|\s(?:y(?! medi[oa]\b(?! (?:k|litro|metro|docena)))|también|tambien|además|ademas)\s/i;

const NUMBER_WORDS = new Map(
  Object.entries({
    un: 1,
    una: 1,
    uno: 1,
    dos: 2,
    tres: 3,
    cuatro: 4,
    cinco: 5,
    seis: 6,
    siete: 7,
    ocho: 8,
    nueve: 9,
    diez: 10,
    once: 11,
    doce: 12,
    quince: 15,
    veinte: 20,
  }),
);

/** Applied in order, after number words have become digits. */
const QUANTITY_PHRASES: [RegExp, string][] = [
  [/\b(\d+) (kilo|kg|litro|metro)s? y medio\b/, '$1,5 $2'],
  [/\b(kilo|kg|litro|metro) y medio\b/, '1,5 $1'],
  [/\b(?:medio|1\/2) ?(kilo|kg|litro|metro)\b/, '0,5 $1'],
  [/\b(?:3 cuartos|3\/4)(?: (?:de )?(?:kilo|kg))?\b/, '750 g'],
  [/\b(?:(?:1 )?cuarto|1\/4)(?: (?:de )?(?:kilo|kg))?\b/, '250 g'],
  [/\b(?:media|1\/2) docena\b/, '6'],
  [/\b(?:1 )?docena y media\b/, '18'],
];

const STOP_WORDS = new Set(
  `a al ahi bien buen buena buenas buenos che como con dale de del dia dias el en encargar encargo
   enviame enviar envio esta estan estas favor gracias hacer hay hola hoy la las le llevo lo los
   manana mandame mandan mandar mandas mas me mi muchas necesitaria necesito noches ok pa pack
   paquete paquetes para paso pedido pedir pido podes por porfa preparas puede puedo que queria
   quiero quisiera saludos se ser si tal tarde tardes te tenes tienen todo traeme unas unidad
   unidades unos va x y`.split(/\s+/),
);

const LARGE_WORD = /\b(?:grandes?|familiar(?:es)?)\b/;
const SMALL_WORD = /\b(?:chic|chiquit|pequen)[oa]s?\b/;

/** Drops a plural ending, so that "alfajores" and "alfajor" compare equal. */
function stemWord(word: string): string {
  return word.length > 3 ? word.replace(/(?:([lrndz])es|(i)ses|s)$/, '$1$2') : word;
}

/** A colour agrees with its noun in a message ("remera negra"), but not in the catalog ("Negro"). */
export function convertToMasculine(term: string): string {
  return term.replace(/a$/, 'o');
}

export function extractTerms(normalizedText: string): string[] {
  const words = normalizedText.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map(stemWord);
}

function convertQuantitiesToDigits(text: string): string {
  const withDigits = text.replace(/\p{L}+/gu, (word) => String(NUMBER_WORDS.get(word) ?? word));
  return QUANTITY_PHRASES.reduce(
    (result, [phrase, digits]) => result.replace(phrase, digits),
    withDigits,
  ).replace(/\b(?:(\d{1,2}) )?docenas?\b/, (_match, count = '1') => String(Number(count) * 12));
}

/** A count leads its item, or follows it as "x3". Any other number describes the product. */
function extractCount(text: string): { count: Quantity | null; terms: string[] } {
  const terms = extractTerms(text);
  const [firstTerm = '', ...otherTerms] = terms;
  const leadingCount = /^([1-9]\d{0,3})x?$/.exec(firstTerm)?.[1];
  if (leadingCount) return { count: parseQuantity(leadingCount), terms: otherTerms };

  const multiplier = /\bx ?([1-9]\d{0,3})\b/.exec(text);
  if (!multiplier) return { count: null, terms };
  const count = Number(multiplier[1]) * ONE_UNIT;
  return { count, terms: extractTerms(text.replace(multiplier[0], ' ')) };
}

function findSizePreference(text: string): MessageItem['sizePreference'] {
  if (LARGE_WORD.test(text)) return 'largest';
  return SMALL_WORD.test(text) ? 'smallest' : null;
}

function parseItem(text: string): MessageItem {
  const { measure, remainder } = extractMeasure(convertQuantitiesToDigits(normalizeText(text)));
  return {
    text: text.trim(),
    measure,
    sizePreference: findSizePreference(remainder),
    ...extractCount(remainder),
  };
}

export function parseMessage(message: string): MessageItem[] {
  return message
    .split(ITEM_SEPARATOR)
    .map(parseItem)
    .filter((item) => item.terms.some((term) => /\p{L}/u.test(term)))
    .slice(0, MAX_ITEM_COUNT);
}
