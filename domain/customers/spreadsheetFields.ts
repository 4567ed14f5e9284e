/** The columns of a customer import. The export uses their labels, so it imports back unchanged. */
import { readTable } from '../spreadsheets/readTable';
import type { FieldDefinition, TableChoices } from '../spreadsheets/table';
import type { Worksheet } from '../spreadsheets/worksheet';
import { buildCsvFile } from '../text/csv';

export const CUSTOMER_FIELDS = [
  {
    field: 'name',
    label: 'Nombre',
    isRequired: true,
    headers: [
      /razon social|nombres? (y )?apellidos?|apellidos? (y )?nombres?|nombre (completo|cliente)/,
      /^(nombres?|(first |full )?name|clientes?|denominacion|titular)$/,
    ],
  },
  { field: 'lastName', label: 'Apellido', headers: [/^(apellidos?|last name)$/] },
  { field: 'cuit', label: 'CUIT', headers: [/\bcui[tl]\b/] },
  { field: 'dni', label: 'DNI', headers: [/\bdni\b/, /^((nro|n|numero) )?(documento|doc)$/] },
  {
    field: 'vatCondition',
    label: 'Condición de IVA',
    headers: [/\biva\b|(condicion|cond|situacion) fiscal/],
  },
  { field: 'email', label: 'Correo', headers: [/^(direccion )?(e ?mail|mail|correo)/] },
  {
    field: 'phone',
    label: 'Teléfono',
    headers: [/\b(celular|cel|whats ?app|movil)\b/, /\b(telefonos?|tel|phone)\b/],
  },
  { field: 'address', label: 'Domicilio', headers: [/^(domicilio|direccion|address|calle)/] },
  { field: 'tags', label: 'Etiquetas', headers: [/^(etiquetas?|tags?|grupo|categoria)$/] },
  {
    field: 'notes',
    label: 'Notas',
    headers: [/^(notas?|notes?|observacion(es)?|obs|comentarios?)$/],
  },
  {
    field: 'hasOptedIn',
    label: 'Acepta promociones',
    headers: [/promociones|newsletter|marketing|suscript/],
  },
  {
    field: 'creditLimit',
    label: 'Límite de crédito',
    numberKind: 'money',
    headers: [/limite|credito maximo|^tope/],
  },
  { field: 'paymentTermDays', label: 'Plazo en días', headers: [/^(plazo|dias (pago|credito))/] },
  {
    field: 'priceListName',
    label: 'Lista de precios',
    headers: [/^(lista( precios?)?|price list)$/],
  },
  {
    field: 'balance',
    label: 'Saldo',
    numberKind: 'money',
    asksOnTie: true,
    headers: [
      /^(saldo|deuda)( (inicial|actual|total|deudor|cuenta corriente|cta cte))?$|^(debe|adeuda|balance)$/,
    ],
  },
  { field: 'dueDate', label: 'Vencimiento del saldo', headers: [/\b(vencimiento|vence|vto)\b/] },
] as const satisfies readonly FieldDefinition[];

export type CustomerField = (typeof CUSTOMER_FIELDS)[number]['field'];

export const CUSTOMER_FILE_HEADERS = CUSTOMER_FIELDS.filter(
  ({ field }) => field !== 'lastName',
).map(({ label }) => label);

export function readCustomerTable(
  sheets: readonly Worksheet[],
  choices: TableChoices<CustomerField> = {},
) {
  return readTable<CustomerField>(sheets, CUSTOMER_FIELDS, choices);
}

export function buildCustomerTemplateFile() {
  return buildCsvFile('plantilla-clientes', [CUSTOMER_FILE_HEADERS]);
}
