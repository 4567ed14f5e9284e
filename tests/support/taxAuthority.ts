import { EventEmitter, once } from 'node:events';
import { getBusinessDate } from '@persiana/domain/time';

/** A valid first invoice B of $1,210 for a final consumer. */
export function buildFiscalDocument(sellerCuit, overrides = {}) {
  return {
    sellerCuit,
    posNumber: 1,
    typeCode: 6,
    number: 1,
    date: getBusinessDate(),
    buyer: { documentTypeCode: 99, documentNumber: '0', vatConditionCode: 5 },
    total: 121_000,
    net: 100_000,
    vat: 21_000,
    exempt: 0,
    vatRows: [{ rateCode: 5, net: 100_000, vat: 21_000 }],
    relatedInvoice: null,
    ...overrides,
  };
}

/** Suspends the shop's next call to the tax stand-in. `resume(result)` replaces its result if given one. */
export function suspendNextCall(testContext, shop, methodName) {
  const { tax } = shop.server.standIns;
  const original = tax[methodName];
  const events = new EventEmitter();
  let hasStarted = false;

  testContext.mock.method(tax, methodName, async (input) => {
    if (hasStarted || input.sellerCuit !== shop.cuit) return original(input);
    hasStarted = true;
    events.emit('start');
    const [result] = await once(events, 'resume');
    return result ?? original(input);
  });
  return { started: once(events, 'start'), resume: (result?) => events.emit('resume', result) };
}
