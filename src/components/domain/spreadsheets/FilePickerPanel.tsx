/** The first step of an import: what to pick, and why the last file was refused. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, MessageView, Notice, Panel, PillButton } from '@/components/ui';
import type { Spreadsheet } from '@/hooks/spreadsheets/useSpreadsheet';

interface FilePickerPanelProps {
  spreadsheet: Pick<Spreadsheet<string>, 'isLoading' | 'errorMessage' | 'chooseFile'>;
  title: string;
  body: string;
  /** Further actions, beside the button that picks the file. */
  children?: ReactNode;
}

export function FilePickerPanel({ spreadsheet, title, body, children }: FilePickerPanelProps) {
  const { t } = useTranslation('spreadsheets');
  const { isLoading, errorMessage, chooseFile } = spreadsheet;
  return (
    <>
      {errorMessage ? <Notice tone="bad" message={errorMessage} /> : null}
      <Panel gap="none">
        <MessageView icon="document-attach-outline" title={title} body={body}>
          <PillButton
            icon="folder-open-outline"
            label={t(isLoading ? 'reading' : 'chooseFile')}
            loading={isLoading}
            onPress={chooseFile}
          />
          {children}
        </MessageView>
        <AppText variant="caption" align="center">
          {t('limits')}
        </AppText>
      </Panel>
    </>
  );
}
