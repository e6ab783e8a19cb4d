import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { UserName } from '@/components/common/user-name';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { radii, shadows, spacing } from '@/config/theme';
import type { CallTile } from '@/hooks/calls/use-call-tiles';
import { createStyles } from '@/hooks/use-theme';

import { getTileName, listTileStates } from './participant-tile';

interface Props {
  tiles: CallTile[];
  onClose: () => void;
}

/** The participants' full names, over the videos. */
export function ParticipantPanel({ tiles, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" variant="label" style={styles.lines}>
          {t('calls.controls.participants')}
        </Text>
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      <ScrollView>
        {tiles.map((tile) => (
          <View key={tile.user.id} style={styles.row}>
            <Avatar
              id={tile.user.id}
              name={tile.user.displayName}
              photoUrl={tile.user.avatarUrl}
              size={36}
            />
            <View style={styles.lines}>
              <UserName
                name={getTileName(tile)}
                verified={tile.user.isVerified}
              />
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {listTileStates(tile).join(' · ')}
              </Text>
            </View>
            <Icon
              name={tile.isMuted ? 'mic-off' : 'mic'}
              size={18}
              color={tile.isSpeaking ? 'success' : 'textSecondary'}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    width: 296,
    maxHeight: '100%',
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.high,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1 },
}));
