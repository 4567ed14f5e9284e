import { sortBy } from 'es-toolkit';
import type { SaleCommand } from '@persiana/contracts/pos';
import { expandCustomLine } from '@persiana/domain/pos/customLine';
import type { Scope } from '../../../db/scope';
import { attachCatalogData } from '../../catalog';

export type CommandLine = Awaited<ReturnType<typeof loadSaleLines>>[number];

/** The command's lines with their product data, in the order in which the device priced them. */
export async function loadSaleLines(scope: Scope, command: SaleCommand) {
  const lines = command.lines.map((line, index) => ({ ...line, index }));
  const customLines = lines.filter((line) => line.variantId === null).map(expandCustomLine);
  const catalogLines = await attachCatalogData(
    scope,
    lines.filter((line) => line.variantId !== null),
  );
  return sortBy([...catalogLines, ...customLines], ['index']);
}
