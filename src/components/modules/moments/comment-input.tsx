import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextInput, type TextInputHandle } from '@/components/ui/text-input';
import { MAX_COMMENT_LENGTH } from '@/config/moments';
import { radii, sizes, spacing } from '@/config/theme';
import type { CommentForm } from '@/hooks/moments/use-comment-form';
import { createStyles } from '@/hooks/use-theme';

interface Props {
  form: CommentForm;
  inputRef: Ref<TextInputHandle>;
  onSubmit(): void;
}

export function CommentInput({
  form,
  inputRef,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <TextInput
        ref={inputRef}
        aria-label={t('moments.comments.placeholder')}
        placeholder={t('moments.comments.placeholder')}
        maxLength={MAX_COMMENT_LENGTH}
        returnKeyType="send"
        submitBehavior="submit"
        value={form.text}
        onChangeText={form.setText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      <IconButton
        variant="primary"
        icon="arrow-up"
        label={t('moments.comments.send')}
        disabled={!form.canSubmit}
        onPress={onSubmit}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
