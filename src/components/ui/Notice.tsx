/** An inline message, with an optional action. */
import { StyleSheet } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { radius, space, tones, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { PillButton } from './PillButton';
import { TONE_ICONS } from './StatusTag';

/** A longer message takes a phone's whole width, and its action goes below it. */
const MAX_INLINE_MESSAGE_LENGTH = 60;

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
}

export function Notice({ message, tone = 'info', icon = TONE_ICONS[tone], action }: NoticeProps) {
  const { color, background } = tones[tone];
  const minMessageWidth = message.length > MAX_INLINE_MESSAGE_LENGTH ? 260 : 150;
  const flexBasis = minMessageWidth * useFontScale();
  return (
    <Row wrap justify="flex-end" style={[styles.notice, { backgroundColor: background }]}>
      <Row role={tone === 'bad' ? 'alert' : 'status'} style={[styles.message, { flexBasis }]}>
        <Icon name={icon} color={color} />
        <AppText variant="label" color={color} style={styles.text}>
          {message}
        </AppText>
      </Row>
      {action && <PillButton variant="secondary" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.tile, padding: space.md },
  message: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1 },
});
