/** The draft's controls beside its preview on a computer, and one or the other on a phone. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { StoreDetail } from '@persiana/contracts/store';
import { Page, Row, Stack, TabStrip } from '@/components/ui';
import { useStoreDraft } from '@/hooks/store/useStoreDraft';
import { useIsWide } from '@/hooks/useIsWide';
import { space } from '@/theme';
import { PalettePicker } from './PalettePicker';
import { needsPublishing, PauseButton, PublicationPanel, PublishButton } from './publication';
import { SectionList } from './SectionList';
import { StorePreview } from './StorePreview';
import { StoreSettings } from './StoreSettings';

const CONTROLS_WIDTH = 400;
const VIEWS = ['edit', 'preview'] as const;

export function StoreEditor({ savedStore }: { savedStore: StoreDetail }) {
  const { t } = useTranslation('store');
  const isWide = useIsWide();
  const store = useStoreDraft(savedStore);
  const [view, setView] = useState<(typeof VIEWS)[number]>('edit');
  const publishButton = needsPublishing(store) && <PublishButton store={store} />;
  return (
    <Page
      title={t('title')}
      parent="/more"
      permission="store.manage"
      scrolls={false}
      footer={!isWide && publishButton}
    >
      {!isWide && (
        <TabStrip
          label={t('views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <Row fill gap="xl" align="stretch">
        {(isWide || view === 'edit') && (
          <Stack fill={!isWide} style={isWide && styles.wideControls}>
            <ScrollView contentContainerStyle={styles.content}>
              <PublicationPanel store={store} />
              <SectionList store={store} />
              <PalettePicker store={store} />
              <StoreSettings store={store} />
              {store.url ? <PauseButton /> : null}
            </ScrollView>
            {isWide && publishButton}
          </Stack>
        )}
        {(isWide || view === 'preview') && <StorePreview />}
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  wideControls: { paddingBottom: space.lg, width: CONTROLS_WIDTH },
  content: { gap: space.lg, paddingBottom: space.xl },
});
