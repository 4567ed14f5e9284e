import { useTranslation } from 'react-i18next';
import { AppText, PillButton, Row, Sheet } from '@/components/ui';
import { useFeedbackStore } from '@/stores/useFeedbackStore';

/** Shows the question of `requestConfirmation`. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = useFeedbackStore((state) => state.confirmation);
  if (!confirmation) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('cancel'),
    isDestructive,
    resolve,
  } = confirmation;

  function submitAnswer(isConfirmed: boolean): void {
    useFeedbackStore.setState({ confirmation: null });
    resolve(isConfirmed);
  }

  return (
    <Sheet
      isNarrow
      title={title}
      onClose={() => submitAnswer(false)}
      footer={
        <Row wrap>
          <PillButton
            fill
            variant="secondary"
            label={cancelLabel}
            onPress={() => submitAnswer(false)}
          />
          <PillButton
            fill
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => submitAnswer(true)}
          />
        </Row>
      }
    >
      <AppText>{message}</AppText>
    </Sheet>
  );
}
