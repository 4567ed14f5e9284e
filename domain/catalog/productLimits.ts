/** What the product form and the import both accept. */
export const MAX_TEXT_LENGTHS = {
  name: 200,
  sku: 64,
  description: 5000,
  category: 120,
  brand: 120,
  supplier: 120,
  optionName: 40,
  optionValue: 80,
};

export const VALID_BARCODE = /^[!-~]{1,48}$/;
