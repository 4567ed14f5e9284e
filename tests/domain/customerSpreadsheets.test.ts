import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { readCustomerRows } from '../support/customerSpreadsheets';

const READINGS = [
  ['a balance in Argentine notation', 'Saldo', '$ 1.234,50', { balance: 123_450 }],
  ['a negative balance as credit', 'Saldo', '-500', { balance: -50_000 }],
  ['a CUIT in a shared column', 'CUIT/DNI', '30-71234567-1', { cuit: '30712345671', dni: null }],
  ['a DNI in a shared column', 'CUIT/DNI', '28.456.789', { cuit: null, dni: '28456789' }],
  ['a separate last name', 'Apellido', 'Paz', { name: 'Ana Paz' }],
  ['consent', 'Acepta promociones', 'Sí', { hasOptedIn: true }],
  ['several tags', 'Etiquetas', 'Vecino, mayorista', { tags: ['vecino', 'mayorista'] }],
  ['a payment term with its unit', 'Plazo', '15 días', { paymentTermDays: 15 }],
  ['a typed due date', 'Vencimiento', '7/1/2027', { dueDate: '2027-01-07' }],
  ['a serial due date', 'Vencimiento', '46394', { dueDate: '2027-01-07' }],
];

for (const [subject, header, cell, expected] of READINGS) {
  test(`reads ${subject}`, () => {
    const [customer] = readCustomerRows(`Nombre;${header}\nAna;"${cell}"`).customers;
    assert.deepEqual(pick(customer, Object.keys(expected)), expected);
  });
}

const SKIPPED_ROWS = [
  ['has no name', ';;100', /Falta el nombre/],
  ['has an unreadable balance', 'Beto;;mil pesos', /no es un importe/],
  ['repeats a DNI', 'Ana María;28456789;100', /fila 2/],
  ['holds the totals', 'TOTAL;;100', /totales/],
];

for (const [cause, row, expectedReason] of SKIPPED_ROWS) {
  test(`skips a row that ${cause}`, () => {
    const { customers, errors } = readCustomerRows(`Nombre;DNI;Saldo\nAna;28456789;100\n${row}`);
    assert.equal(customers.length, 1);
    assert.match(errors[0].reason, expectedReason);
  });
}

test('keeps namesakes with different DNIs apart', () => {
  assert.equal(readCustomerRows('Nombre;DNI\nAna;28456789\nAna;30111222').customers.length, 2);
});

test('imports a row without its invalid email, with a warning', () => {
  const { customers, warnings } = readCustomerRows('Nombre;E-mail\nAna;ana@');
  assert.equal(customers[0].email, null);
  assert.match(warnings[0].reason, /^Correo: «ana@»/);
});
