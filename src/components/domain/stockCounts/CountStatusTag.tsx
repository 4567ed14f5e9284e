import { COUNT_STATUS_LABELS, type CountStatus } from '@persiana/domain/stockCounts/countStatus';
import { StatusTag, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

const APPEARANCES: Record<CountStatus, { tone: Tone; icon?: IconName }> = {
  counting: { tone: 'info', icon: 'barcode-outline' },
  submitted: { tone: 'caution', icon: 'time' },
  approved: { tone: 'good' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export function CountStatusTag({ status }: { status: CountStatus }) {
  return <StatusTag label={COUNT_STATUS_LABELS[status]} {...APPEARANCES[status]} />;
}
