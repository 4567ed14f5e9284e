/** White cards, and the small upper-case label above them. */
import { Children, Fragment, isValidElement, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { cardSurface, elevation, radius, space } from '@/theme';
import { AppText } from './AppText';
import { Row, Stack } from './layout';

export function Panel({ style, ...props }: ComponentProps<typeof Stack>) {
  return <Stack style={[styles.panel, style]} {...props} />;
}

interface RowPanelProps {
  children: ReactNode;
}

/** A card of `ListRow`s with dividers between them. */
export function RowPanel({ children }: RowPanelProps) {
  return (
    <Panel gap="none" style={styles.rows}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider horizontalInset />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between">
        <AppText
          variant="overline"
          role="heading"
          aria-level={2}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...elevation.card,
    ...cardSurface,
    borderRadius: radius.card,
    padding: space.lg,
  },
  rows: { padding: 0, overflow: 'hidden' },
  title: { flexShrink: 1, paddingHorizontal: space.xs },
});
