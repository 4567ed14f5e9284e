import { ROLE_LABELS } from '../access/permissions';
import { formatMoney } from '../numbers/money';
import type { AuditEntity } from './auditEvents';

interface AuditField {
  label: string;
  format(value: unknown): string;
}

const FIELDS: Record<string, AuditField> = {
  price: { label: 'Precio', format: (value) => formatMoney(Number(value)) },
  role: { label: 'Rol', format: (value) => ROLE_LABELS[value as 'admin'] },
};

export function findAuditField(entity: AuditEntity, key: string): AuditField | undefined {
  return FIELDS[`${entity}.${key}`] ?? FIELDS[key];
}
