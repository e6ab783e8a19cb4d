import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Banner } from './banner';
import { Screen } from './screen';

/** Keeps the focused field and the message under it above the footer. */
const FOCUSED_FIELD_MARGIN = 56;

interface Props {
  header: ReactNode;
  title?: string;
  description?: string;
  children: ReactNode;
  submitLabel: string;
  onSubmit: () => void;
  submitting?: boolean;
  submitDisabled?: boolean;
  /** A failure that belongs to no single field. */
  error?: string;
  /** Shown above the primary action. */
  notice?: ReactNode;
  secondaryAction?: ReactNode;
}

/** A scrolling form whose primary action stays above the keyboard. */
export function FormScreen({
  header,
  title,
  description,
  children,
  submitLabel,
  onSubmit,
  submitting,
  submitDisabled,
  error,
  notice,
  secondaryAction,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content]}
      >
        {(title ?? description) !== undefined && (
          <View style={styles.heading}>
            {title !== undefined && (
              <Text role="heading" variant="title">
                {title}
              </Text>
            )}
            {description !== undefined && (
              <Text color="textSecondary">{description}</Text>
            )}
          </View>
        )}
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height)
          }
          style={[styles.column, styles.footer]}
        >
          {error !== undefined && <Banner tone="danger" message={error} />}
          {notice}
          <Button
            label={submitLabel}
            loading={submitting}
            disabled={submitDisabled}
            onPress={onSubmit}
          />
          {secondaryAction}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  content: { gap: spacing.lg, paddingVertical: spacing.lg },
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));
