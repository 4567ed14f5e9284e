/** Migrations run in the order of their names. A released migration is never edited. */
export { m010Foundation } from './010-foundation';
export { m020Catalog } from './020-catalog';
export { m025ProductImport } from './025-productImport';
export { m030Stock } from './030-stock';
export { m040Customers } from './040-customers';
export { m050Registers } from './050-registers';
export { m060Sales } from './060-sales';
export { m070Documents } from './070-documents';
export { m080Orders } from './080-orders';
