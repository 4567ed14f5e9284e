/** The sections of the home page: add, reorder, and open one to edit or remove it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SECTION_COUNT, type StoreSection } from '@persiana/contracts/storeConfig';
import {
  AppText,
  IconAction,
  ListRow,
  PillButton,
  Row,
  RowPanel,
  Section,
  Sheet,
  type IconName,
} from '@/components/ui';
import type { EditableStore } from '@/hooks/store/useStoreDraft';
import { useAction } from '@/hooks/useAction';
import { SectionSheet } from './SectionSheet';

const SECTION_ICONS: Record<StoreSection['type'], IconName> = {
  banner: 'image-outline',
  productGrid: 'grid-outline',
  text: 'text-outline',
};

const BLANK_SECTIONS: StoreSection[] = [
  { type: 'banner', title: '', subtitle: null, imageId: null, buttonLabel: null, categoryId: null },
  { type: 'productGrid', title: '', categoryId: null, sortOrder: 'newest', productCount: 4 },
  { type: 'text', title: '', body: '' },
];

export function SectionList({ store }: { store: EditableStore }) {
  const { t } = useTranslation('store');
  const { sections } = store.draft;
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [edited, setEdited] = useState<{ index: number; section: StoreSection } | null>(null);

  const move = useAction((section: StoreSection, targetIndex: number) => {
    const reordered = sections.filter((other) => other !== section);
    reordered.splice(targetIndex, 0, section);
    return store.saveDraft({ ...store.draft, sections: reordered });
  });

  function addSection(section: StoreSection): void {
    setIsChoosingType(false);
    setEdited({ index: sections.length, section });
  }

  return (
    <Section title={t('sections.title')}>
      {sections.length === 0 ? (
        <AppText color="muted">{t('sections.empty')}</AppText>
      ) : (
        <RowPanel>
          {sections.map((section, index) => (
            <ListRow
              key={index}
              icon={SECTION_ICONS[section.type]}
              title={section.title}
              subtitle={t(`sections.types.${section.type}.name`)}
              onPress={() => setEdited({ index, section })}
              trailing={
                <Row gap="none">
                  <IconAction
                    variant="plain"
                    icon="arrow-up"
                    label={t('sections.moveUp', { title: section.title })}
                    disabled={index === 0}
                    onPress={() => move.run(section, index - 1)}
                  />
                  <IconAction
                    variant="plain"
                    icon="arrow-down"
                    label={t('sections.moveDown', { title: section.title })}
                    disabled={index === sections.length - 1}
                    onPress={() => move.run(section, index + 1)}
                  />
                </Row>
              }
            />
          ))}
        </RowPanel>
      )}
      {sections.length < MAX_SECTION_COUNT && (
        <PillButton
          variant="secondary"
          icon="add"
          label={t('sections.add')}
          onPress={() => setIsChoosingType(true)}
        />
      )}
      {isChoosingType && (
        <Sheet title={t('sections.add')} onClose={() => setIsChoosingType(false)}>
          <RowPanel>
            {BLANK_SECTIONS.map((section) => (
              <ListRow
                key={section.type}
                icon={SECTION_ICONS[section.type]}
                title={t(`sections.types.${section.type}.name`)}
                subtitle={t(`sections.types.${section.type}.description`)}
                onPress={() => addSection(section)}
              />
            ))}
          </RowPanel>
        </Sheet>
      )}
      {edited && <SectionSheet store={store} {...edited} onClose={() => setEdited(null)} />}
    </Section>
  );
}
