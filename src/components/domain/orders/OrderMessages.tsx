/** What the customer wrote, as chat bubbles. */
import { StyleSheet } from 'react-native';
import type { OrderDetail } from '@persiana/contracts/orders';
import { formatDateTime } from '@persiana/domain/time';
import { AppText, Section, Stack } from '@/components/ui';
import { palette, radius, space } from '@/theme';

export function OrderMessages({ title, events }: { title: string; events: OrderDetail['events'] }) {
  const messages = events.filter((event) => event.kind === 'message');
  if (messages.length === 0) return null;
  return (
    <Section title={title}>
      {messages.map(({ id, note, occurredAt }) => (
        <Stack key={id} gap="xs" style={styles.bubble}>
          <AppText selectable>{note}</AppText>
          <AppText variant="caption">{formatDateTime(occurredAt)}</AppText>
        </Stack>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  bubble: {
    backgroundColor: palette.tint,
    borderRadius: radius.tile,
    borderTopLeftRadius: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
