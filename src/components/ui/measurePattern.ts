/** A number with its unit, as in "Yogur 1 l". */
export const MEASURE_PATTERN = /\b\d[\d.,]* (?:kg|gr?|mg|lts?|l|ml|cc|mm|cm|m)(?=$|[\s.,)])/gi;
