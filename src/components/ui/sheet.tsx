import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { BottomSheet } from './bottom-sheet';
import { Dialog } from './dialog';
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
}

/** A bottom sheet on a phone and a dialog on the desktop. */
export function Sheet({
  visible,
  onClose,
  title,
  description,
  children,
  footer,
}: Props): ReactElement | null {
  const presentation = useContext(SheetPresentationContext);
  const Container = presentation === 'dialog' ? Dialog : BottomSheet;

  if (!visible) {
    return null;
  }

  return (
    <Container label={title} onClose={onClose} footer={footer}>
      <View
        style={[styles.heading, presentation === 'dialog' && styles.inDialog]}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {description !== undefined && (
          <Text color="textSecondary">{description}</Text>
        )}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  // Leaves room for the dialog's close button.
  inDialog: { paddingRight: spacing.xxl },
});
