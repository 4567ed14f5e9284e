/** One record: its name and details on the left, its figure and status on the right. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useFontScale } from '@/hooks/useFontScale';
import { metrics, palette, radius, space } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';

/** With less room than this for the text, the figure moves below it. */
const MIN_TEXT_WIDTH = 100;

export interface RowContent {
  title: string;
  /** May have several lines. */
  subtitle?: string | null;
  /** An amount or a quantity. */
  value?: string;
  status?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Controls of their own. They sit outside the pressable area. */
  trailing?: ReactNode;
}

interface ListRowProps extends RowContent {
  onPress?(): unknown;
  isSelected?: boolean;
  /** For a row that acts or picks, and opens no screen. */
  hidesChevron?: boolean;
}

/** What ends the title's line, and what ends the last line of details. */
function arrangeLineEnds({ value, status, leading, subtitle }: RowContent) {
  if (!value) return { titleEnd: status, detailEnd: null };
  const amount = <AppText variant="amount">{value}</AppText>;
  // Between a picture and an amount, the title would have no room.
  return leading && subtitle
    ? { titleEnd: status, detailEnd: amount }
    : { titleEnd: amount, detailEnd: status };
}

/** The value and the status each narrow only the line that they share. */
function RowText(row: RowContent) {
  const { title, subtitle } = row;
  const textStyle = [styles.text, { flexBasis: MIN_TEXT_WIDTH * useFontScale() }];
  const { titleEnd, detailEnd } = arrangeLineEnds(row);
  const detailLines = subtitle ? subtitle.split('\n') : [];
  const fullWidthLines = detailEnd ? detailLines.slice(0, -1) : detailLines;
  return (
    <Stack fill style={styles.lines}>
      <Row wrap style={styles.line}>
        <AppText variant="strong" numberOfLines={3} style={textStyle}>
          {title}
        </AppText>
        {titleEnd}
      </Row>
      {fullWidthLines.length > 0 && (
        <AppText variant="caption">{fullWidthLines.join('\n')}</AppText>
      )}
      {detailEnd ? (
        <Row wrap style={styles.line}>
          <AppText variant="caption" style={textStyle}>
            {detailLines.at(-1)}
          </AppText>
          {detailEnd}
        </Row>
      ) : null}
    </Stack>
  );
}

export function ListRow({ onPress, isSelected, hidesChevron, ...row }: ListRowProps) {
  const { value, status, icon, leading, trailing } = row;
  const showsIndicator = onPress && !value && !status && !trailing;
  const content = (
    <Row gap="md" style={styles.content}>
      {leading}
      {icon && (
        <View style={styles.iconFrame}>
          <Icon name={icon} />
        </View>
      )}
      <RowText {...row} />
      {showsIndicator && isSelected && <Icon name="checkmark" />}
      {showsIndicator && !isSelected && !hidesChevron && (
        <Icon name="chevron-forward" color="muted" />
      )}
    </Row>
  );
  return (
    <Row gap="none" style={isSelected && styles.selected}>
      {onPress ? (
        <TouchableRipple role="button" onPress={() => void onPress()} style={styles.main}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  content: {
    minHeight: metrics.controlHeight,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  iconFrame: { backgroundColor: palette.tint, borderRadius: radius.control, padding: 9 },
  lines: { rowGap: 2 },
  line: { alignItems: 'flex-start', justifyContent: 'flex-end', rowGap: 2 },
  text: { alignSelf: 'center', flexGrow: 1, flexShrink: 1, minWidth: 0 },
  trailing: { paddingRight: space.md, paddingVertical: space.sm },
  selected: { backgroundColor: palette.tint },
});
