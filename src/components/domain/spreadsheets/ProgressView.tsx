/** A progress bar under what is being done. With no `fraction` it shows activity only. */
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText, Row, Stack } from '@/components/ui';
import { palette, radius, space } from '@/theme';

interface ProgressViewProps {
  label: string;
  /** From 0 to 1. */
  fraction?: number;
}

export function ProgressView({ label, fraction }: ProgressViewProps) {
  return (
    <Stack gap="sm" style={styles.container}>
      <Row justify="space-between">
        <AppText shrinks variant="strong" role="status">
          {label}
        </AppText>
        {fraction !== undefined && (
          <AppText variant="amount">{`${Math.floor(fraction * 100)} %`}</AppText>
        )}
      </Row>
      <View style={styles.track}>
        <ProgressBar
          aria-label={label}
          progress={fraction}
          indeterminate={fraction === undefined}
          style={styles.track}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: space.xs },
  track: { backgroundColor: palette.tint, borderRadius: radius.pill, height: space.sm },
});
