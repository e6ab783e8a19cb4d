import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { BottomSheet } from './bottom-sheet';
import { Dialog } from './dialog';
import { IconButton } from './icon-button';
import { SheetPresentationContext } from './sheet-context';
import { Text } from './text';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  description?: string;
  children?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** For a list: `children` fill the sheet, scroll by themselves and add their own gutter. */
  fullHeight?: boolean;
  /** If false, the user cannot close it with a gesture, the backdrop or a key. */
  dismissible?: boolean;
}

/** A bottom sheet on a phone and a dialog on the desktop. */
export function Sheet({
  visible,
  onClose,
  title,
  description,
  children,
  footer,
  fullHeight = false,
  dismissible = true,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const isDialog = useContext(SheetPresentationContext) === 'dialog';
  const Container = isDialog ? Dialog : BottomSheet;

  if (!visible) {
    return null;
  }

  return (
    <Container
      label={title}
      onClose={onClose}
      footer={footer}
      fullHeight={fullHeight}
      dismissible={dismissible}
    >
      <View style={[styles.header, fullHeight && styles.aboveList]}>
        <View style={[styles.heading, isDialog && styles.inDialog]}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {description !== undefined && (
            <Text color="textSecondary">{description}</Text>
          )}
        </View>
        {fullHeight && !isDialog && (
          <IconButton
            icon="close"
            label={t('common.close')}
            disabled={!dismissible}
            onPress={onClose}
          />
        )}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  aboveList: { paddingBottom: spacing.md, paddingHorizontal: spacing.gutter },
  heading: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  // Leaves room for the dialog's close button.
  inDialog: { paddingRight: spacing.xxl },
});
