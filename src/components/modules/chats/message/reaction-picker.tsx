import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

const ALL_EMOJIS =
  '❤️ 👍 😂 😮 🙏 😢 😍 🥰 🎉 👏 🔥 💪 😊 😅 🤔 😎 😡 👎 👀 💯 ✅ 🤝 ☕ 🌻'.split(
    ' ',
  );
const QUICK_EMOJIS = ALL_EMOJIS.slice(0, 5);

interface Props {
  selectedEmoji: string | null;
  /** Receives null when the user taps the selected emoji. */
  onSelect: (emoji: string | null) => void;
}

export function ReactionPicker({
  selectedEmoji,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(
    selectedEmoji !== null && !QUICK_EMOJIS.includes(selectedEmoji),
  );

  return (
    <View style={styles.grid}>
      {(isExpanded ? ALL_EMOJIS : QUICK_EMOJIS).map((emoji) => (
        <View key={emoji} style={styles.cell}>
          <Pressable
            role="checkbox"
            aria-label={t('conversation.actions.react', { emoji })}
            aria-checked={emoji === selectedEmoji}
            onPress={() => onSelect(emoji === selectedEmoji ? null : emoji)}
            style={[styles.option, emoji === selectedEmoji && styles.selected]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Pressable>
        </View>
      ))}
      {!isExpanded && (
        <View style={styles.cell}>
          <IconButton
            icon="add"
            label={t('conversation.actions.moreReactions')}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '16.66%', alignItems: 'center' },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: {
    borderWidth: 2,
    borderColor: colors.primaryText,
    backgroundColor: colors.primarySurface,
  },
  emoji: { fontSize: 26, lineHeight: 34 },
}));
