/** Picks one of many options in a sheet, with a search when they are numerous. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { normalizeText } from '@persiana/domain/text/search';
import { metrics, palette, radius } from '@/theme';
import { AppText } from './AppText';
import type { Option } from './ChoiceChips';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './layout';
import { ListRow } from './ListRow';
import { RowPanel } from './Panel';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTIONS = 9;
const MAX_LISTED_OPTIONS = 100;

interface SelectBoxProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  placeholder?: string;
}

function OptionList<Value>({ options, value, onChange }: Omit<SelectBoxProps<Value>, 'label'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label }) =>
    normalizeText(label).includes(normalizeText(search)),
  );
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTIONS && (
        <SearchBox label={t('search')} value={search} onChangeText={setSearch} />
      )}
      <RowPanel>
        {matches.length === 0 && <ListRow title={t('noResults.title')} />}
        {matches.slice(0, MAX_LISTED_OPTIONS).map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            hidesChevron
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowPanel>
    </>
  );
}

export function SelectBox<Value>(props: SelectBoxProps<Value>) {
  const { t } = useTranslation();
  const { options, value, onChange, placeholder = t('choose'), ...frame } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  const text = selected?.label ?? placeholder;

  function selectOption(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <FieldFrame {...frame}>
      <TouchableRipple
        role="button"
        aria-label={`${frame.label}: ${text}`}
        borderless
        onPress={() => setIsOpen(true)}
        style={[styles.control, Boolean(frame.error) && styles.invalid]}
      >
        <Row>
          <AppText color={selected ? 'ink' : 'muted'} numberOfLines={1} style={styles.text}>
            {text}
          </AppText>
          <Icon name="chevron-down" color="muted" />
        </Row>
      </TouchableRipple>
      {isOpen && (
        <Sheet title={frame.label} onClose={() => setIsOpen(false)}>
          <OptionList options={options} value={value} onChange={selectOption} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: radius.control,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: metrics.controlHeight,
    paddingHorizontal: 14,
  },
  invalid: { borderColor: palette.bad, borderWidth: 2 },
  text: { flex: 1 },
});
