/** A status is always a word with an icon, never a colour alone. */
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'ellipse-outline',
  info: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  bad: 'alert-circle',
};

interface StatusTagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusTag({ label, tone, icon = TONE_ICONS[tone] }: StatusTagProps) {
  const { color, background } = tones[tone];
  return (
    <Row style={styles.bounds}>
      <Row gap="xs" style={[styles.tag, { backgroundColor: background }]}>
        <Icon name={icon} size={14} color={color} />
        <AppText variant="tag" color={color} style={styles.bounds}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bounds: { flexShrink: 1, maxWidth: '100%' },
  tag: {
    borderRadius: radius.control,
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
});
