/** Ready-made pairs of store colours. Any other pair can be typed in `BrandSheet`. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { STORE_PALETTES } from '@persiana/domain/store/palettes';
import { Panel, Row, Section } from '@/components/ui';
import type { EditableStore } from '@/hooks/store/useStoreDraft';
import { useAction } from '@/hooks/useAction';
import { metrics, palette, radius, space } from '@/theme';

export function PalettePicker({ store: { draft, saveDraft } }: { store: EditableStore }) {
  const { t } = useTranslation('store');
  const save = useAction(saveDraft);
  return (
    <Section title={t('colors.title')}>
      <Panel>
        <Row
          wrap
          gap="none"
          justify="space-between"
          role="radiogroup"
          aria-label={t('colors.title')}
        >
          {STORE_PALETTES.map(({ name, brandColor, backgroundColor }) => {
            const isSelected =
              brandColor === draft.brandColor && backgroundColor === draft.backgroundColor;
            return (
              <TouchableRipple
                key={name}
                borderless
                role="radio"
                aria-checked={isSelected}
                aria-label={t(`colors.palettes.${name}`)}
                onPress={() => save.run({ ...draft, brandColor, backgroundColor })}
                style={[styles.ring, isSelected && styles.selectedRing]}
              >
                <View style={[styles.swatch, { backgroundColor }]}>
                  <View style={[styles.brandHalf, { backgroundColor: brandColor }]} />
                </View>
              </TouchableRipple>
            );
          })}
        </Row>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  ring: {
    borderColor: 'transparent',
    borderRadius: radius.pill,
    borderWidth: 2,
    height: metrics.touchTarget,
    padding: space.xs,
    width: metrics.touchTarget,
  },
  selectedRing: { borderColor: palette.ink },
  swatch: {
    borderColor: palette.outline,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    flex: 1,
    overflow: 'hidden',
  },
  brandHalf: { flex: 1, width: '60%' },
});
