import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { SheetAction } from '@/components/ui/action-sheet';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pressable } from '@/components/ui/pressable';
import { radii } from '@/config/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';
import type { PickedMedia } from '@/platform/media';

import { MediaSourceSheet } from './media-source-sheet';

interface Props {
  /** The accessibility label of the button. */
  label: string;
  title: string;
  removeLabel: string;
  hasPhoto: boolean;
  isSaving?: boolean;
  /** Receives null when the user removes the photo. */
  onChange: (photo: PickedMedia | null) => void;
  /** The round picture. */
  children: ReactNode;
}

/** An avatar with a camera badge that opens the photo picker. */
export function PhotoEditor({
  label,
  title,
  removeLabel,
  hasPhoto,
  isSaving = false,
  onChange,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const removeAction: SheetAction = {
    label: removeLabel,
    icon: 'trash-outline',
    destructive: true,
    onPress: () => onChange(null),
  };

  return (
    <>
      <Pressable
        aria-label={label}
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        {children}
        {isSaving && (
          <ActivityIndicator color={colors.onPrimary} style={styles.progress} />
        )}
        <View style={styles.badge}>
          <IconCircle icon="camera" tone="primary" size={36} filled />
        </View>
      </Pressable>
      <MediaSourceSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={([photo]) => photo && onChange(photo)}
        title={title}
        extraActions={hasPhoto ? [removeAction] : []}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignSelf: 'center' },
  progress: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
