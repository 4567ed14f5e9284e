import {
  TRANSFER_STATUS_LABELS,
  type TransferStatus,
} from '@persiana/domain/transfers/transferStatus';
import { StatusTag, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

const APPEARANCES: Record<TransferStatus, { tone: Tone; icon?: IconName }> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  sent: { tone: 'info', icon: 'car' },
  discrepancy: { tone: 'caution' },
  received: { tone: 'good' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export function TransferStatusTag({ status }: { status: TransferStatus }) {
  return <StatusTag label={TRANSFER_STATUS_LABELS[status]} {...APPEARANCES[status]} />;
}
