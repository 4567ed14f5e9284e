/** The rows that are skipped and the warnings, with a button that saves both as CSV. */
import { useTranslation } from 'react-i18next';
import { buildRowIssueFile, type RowIssue } from '@persiana/domain/spreadsheets/rowIssues';
import { AppText, PillButton, type Column } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { saveTextFile } from '@/services/files/saveTextFile';
import { PreviewSection } from './PreviewSection';

interface RowIssueSectionsProps {
  errors: readonly RowIssue[];
  warnings?: readonly RowIssue[];
}

export function RowIssueSections({ errors, warnings = [] }: RowIssueSectionsProps) {
  const { t } = useTranslation('spreadsheets');
  const save = useAction(() => saveTextFile(buildRowIssueFile(errors, warnings)));
  const saveButton = (
    <PillButton
      variant="text"
      icon="download-outline"
      label={t('issues.save')}
      loading={save.isPending}
      onPress={save.run}
    />
  );
  const columns: Column<RowIssue>[] = [
    { title: t('issues.row'), render: ({ row }) => t('rowNumber', { row }) },
    { title: t('issues.name'), flex: 2.5, render: ({ name }) => name },
    { title: t('issues.reason'), flex: 3.5, render: ({ reason }) => <AppText>{reason}</AppText> },
  ];
  const describeIssue = ({ row, name, reason }: RowIssue) => ({
    title: [t('rowNumber', { row }), name].filter(Boolean).join(' · '),
    subtitle: reason,
  });
  return (
    <>
      <PreviewSection
        title={t('issues.errors')}
        items={errors}
        columns={columns}
        describeItem={describeIssue}
        action={saveButton}
      />
      <PreviewSection
        title={t('issues.warnings')}
        items={warnings}
        columns={columns}
        describeItem={describeIssue}
        action={errors.length === 0 && saveButton}
      />
    </>
  );
}
