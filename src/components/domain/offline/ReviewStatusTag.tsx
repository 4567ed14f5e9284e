import { REVIEW_STATUS_LABELS, type ReviewStatus } from '@persiana/domain/pos/saleReview';
import { StatusTag } from '@/components/ui';
import type { Tone } from '@/theme';

const STATUS_TONES: Record<ReviewStatus, Tone> = {
  open: 'caution',
  held: 'bad',
  accepted: 'good',
  reversed: 'neutral',
};

export function ReviewStatusTag({ status }: { status: ReviewStatus }) {
  return <StatusTag tone={STATUS_TONES[status]} label={REVIEW_STATUS_LABELS[status]} />;
}
