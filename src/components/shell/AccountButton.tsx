/** The user's initials. They open the account sheet, with the branch switch and sign-out. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, Row, Sheet, Stack } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import { metrics, palette, radius, space } from '@/theme';
import { AccountPanel } from './AccountPanel';

function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words.map(([firstLetter]) => firstLetter?.toUpperCase()).join('');
}

interface AccountButtonProps {
  /** Adds the names of the branch and the user. */
  showsNames?: boolean;
}

export function AccountButton({ showsNames }: AccountButtonProps) {
  const { t } = useTranslation('navigation');
  const { user, business, branch } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={showsNames ? undefined : t('account')}
        borderless
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Row gap="md">
          <Stack aria-hidden align="center" justify="center" style={styles.avatar}>
            <AppText variant="strong" color="deep">
              {getInitials(user.name)}
            </AppText>
          </Stack>
          {showsNames && (
            <Stack fill gap="none" style={styles.names}>
              <AppText variant="strong" numberOfLines={1}>
                {branch.name}
              </AppText>
              <AppText variant="caption" numberOfLines={1}>
                {user.name}
              </AppText>
            </Stack>
          )}
        </Row>
      </TouchableRipple>
      {isOpen && (
        <Sheet title={business.name} onClose={() => setIsOpen(false)}>
          <AccountPanel onDone={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill },
  // Keeps an ellipsis inside the rounded end of the button.
  names: { paddingRight: space.sm },
  avatar: {
    backgroundColor: palette.tint,
    borderColor: palette.brandLine,
    borderRadius: radius.pill,
    borderWidth: 1,
    height: metrics.touchTarget,
    width: metrics.touchTarget,
  },
});
