import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui';
import { palette, space } from '@/theme';

export function KeyCap({ label }: { label: string | undefined }) {
  if (!label) return null;
  return (
    <AppText variant="tag" color="muted" style={styles.key}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  key: {
    backgroundColor: palette.card,
    borderColor: palette.brandLine,
    borderRadius: 6,
    borderWidth: 1,
    paddingHorizontal: space.xs,
  },
});
