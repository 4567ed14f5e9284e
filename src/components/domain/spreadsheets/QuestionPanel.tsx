/** Something that the file leaves ambiguous, with no answer preselected. */
import { useTranslation } from 'react-i18next';
import { AppText, ChoiceChips, Panel, StatusTag, type Option } from '@/components/ui';

interface QuestionPanelProps<Value> {
  text: string;
  options: Option<Value>[];
  answer: Value | undefined;
  onAnswer(answer: Value): void;
}

export function QuestionPanel<Value>({
  text,
  options,
  answer,
  onAnswer,
}: QuestionPanelProps<Value>) {
  const { t } = useTranslation('spreadsheets');
  return (
    <Panel>
      {answer === undefined ? (
        <StatusTag tone="caution" icon="help-circle" label={t('unanswered')} />
      ) : (
        <StatusTag tone="good" label={t('answered')} />
      )}
      <AppText>{text}</AppText>
      <ChoiceChips label={text} options={options} value={answer} onChange={onAnswer} />
    </Panel>
  );
}
