/** What fills a screen that is empty, failed or forbidden. Its children are the next steps. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '@/hooks/useIsCompact';
import { radius, space, tones, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';

interface MessageViewProps {
  icon: IconName;
  title: string;
  body?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function MessageView({ icon, title, body, tone = 'info', children }: MessageViewProps) {
  const isCompact = useIsCompact();
  return (
    <Stack align="center" style={styles.container}>
      <View style={[styles.iconFrame, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={32} color={tones[tone].color} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {body ? (
        <AppText color="muted" align="center">
          {body}
        </AppText>
      ) : null}
      <Stack gap="sm" style={[styles.actions, !isCompact && styles.actionRow]}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    maxWidth: 480,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
    width: '100%',
  },
  iconFrame: { borderRadius: radius.sheet, padding: 18 },
  actions: { maxWidth: '100%', paddingTop: space.xs },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
