/** The label above a control, and its hint or error below. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Stack } from './layout';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hidesLabel?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

export function FieldFrame(props: FieldFrameProps & { children: ReactNode }) {
  const { label, hidesLabel, isOptional, hint, error, children } = props;
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {!hidesLabel && (
        <AppText variant="label">{isOptional ? t('optional', { label }) : label}</AppText>
      )}
      {children}
      {error ? (
        <AppText variant="caption" color="bad" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Stack>
  );
}
