/** The one prominent card of a screen. Text on it uses the `onBrand` colours. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { brandGradient, radius, space } from '@/theme';

interface GradientPanelProps {
  children: ReactNode;
}

export function GradientPanel({ children }: GradientPanelProps) {
  return (
    <LinearGradient colors={brandGradient} start={[0, 0]} end={[1, 1]} style={styles.panel}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.sheet, gap: space.xs, padding: 20 },
});
