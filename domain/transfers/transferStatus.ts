import { assertTransition, type TransitionTable } from '../transitions';

export const TRANSFER_STATUSES = ['draft', 'sent', 'discrepancy', 'received', 'cancelled'] as const;
export type TransferStatus = (typeof TRANSFER_STATUSES)[number];

export const TRANSFER_STATUS_LABELS: Record<TransferStatus, string> = {
  draft: 'Borrador',
  sent: 'En camino',
  discrepancy: 'Con diferencia',
  received: 'Recibida',
  cancelled: 'Cancelada',
};

const TRANSFER_TRANSITIONS: TransitionTable<TransferStatus> = {
  draft: ['sent', 'cancelled'],
  sent: ['received', 'discrepancy'],
  discrepancy: ['received'],
  received: [],
  cancelled: [],
};

export function assertTransferTransition(from: TransferStatus, to: TransferStatus): void {
  assertTransition(TRANSFER_TRANSITIONS, TRANSFER_STATUS_LABELS, from, to);
}

export function formatTransferName(number: number): string {
  return `Transferencia ${number}`;
}
