/** The picked file, the column that each field is read from, and the questions that it raises. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { AppText, Icon, Notice, Panel, PillButton, Row, Section, Stack } from '@/components/ui';
import type { Spreadsheet } from '@/hooks/spreadsheets/useSpreadsheet';
import { MappingSheet } from './MappingSheet';
import { MappingSummary } from './MappingSummary';
import { QuestionPanel } from './QuestionPanel';

interface TableSetupProps<Field extends string> {
  spreadsheet: Spreadsheet<Field>;
  /** Hides the controls, while the rows are being sent. */
  isLocked?: boolean;
}

export function TableSetup<Field extends string>({
  spreadsheet,
  isLocked,
}: TableSetupProps<Field>) {
  const { t } = useTranslation('spreadsheets');
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const { loaded, errorMessage, chooseFile, setChoices } = spreadsheet;
  if (!loaded) return null;

  const { file, table, choices } = loaded;
  const sheetName = file.sheets[table.sheetIndex]?.name ?? '';
  const summary = [
    t('rowCount', { count: table.rows.length }),
    ...(file.sheets.length > 1
      ? [t('sheetOfMany', { name: sheetName, total: file.sheets.length })]
      : []),
  ];
  return (
    <Stack gap="lg">
      {errorMessage ? <Notice tone="bad" message={errorMessage} /> : null}
      {table.missingFields.map(({ field, label }) => (
        <Notice
          key={field}
          tone="bad"
          message={t('missingColumn', { label: label.toLowerCase() })}
        />
      ))}
      {!isLocked &&
        table.questions.map(({ id, ...question }) => (
          <QuestionPanel
            key={id}
            {...question}
            onAnswer={(answer) =>
              setChoices({ ...choices, answers: { ...choices.answers, [id]: answer } })
            }
          />
        ))}
      <Section title={t('file')}>
        <Panel>
          <Row gap="md">
            <Icon name="document-text-outline" size={28} />
            <Stack fill gap="none">
              <AppText variant="strong" numberOfLines={2}>
                {file.name}
              </AppText>
              <AppText variant="caption">{summary.join(' · ')}</AppText>
            </Stack>
          </Row>
          <Divider />
          <MappingSummary table={table} />
          <Row wrap>
            <PillButton
              fill
              variant="secondary"
              label={t('mapping.open')}
              disabled={isLocked}
              onPress={() => setIsMappingOpen(true)}
            />
            <PillButton
              fill
              variant="text"
              label={t('chooseAnotherFile')}
              disabled={isLocked}
              onPress={chooseFile}
            />
          </Row>
        </Panel>
      </Section>
      {isMappingOpen && (
        <MappingSheet
          loaded={loaded}
          onChange={setChoices}
          onClose={() => setIsMappingOpen(false)}
        />
      )}
    </Stack>
  );
}
