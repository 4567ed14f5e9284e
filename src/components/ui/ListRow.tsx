/** One record: its name and details on the left, its figure and status on the right. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { metrics, palette, radius, space } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';

export interface RowContent {
  title: string;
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
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, status, icon, leading, trailing, onPress, isSelected } = props;
  const content = (
    <Row gap="md" style={styles.content}>
      {leading}
      {icon && (
        <View style={styles.iconFrame}>
          <Icon name={icon} />
        </View>
      )}
      <Stack fill gap="none">
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </Stack>
      {value || status ? (
        <Stack gap="xs" align="flex-end" style={styles.figures}>
          {value ? <AppText variant="amount">{value}</AppText> : null}
          {status}
        </Stack>
      ) : (
        onPress &&
        !trailing && <Icon name={isSelected ? 'checkmark' : 'chevron-forward'} color="muted" />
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
  figures: { maxWidth: '55%' },
  trailing: { paddingRight: space.md, paddingVertical: space.sm },
  selected: { backgroundColor: palette.tint },
});
