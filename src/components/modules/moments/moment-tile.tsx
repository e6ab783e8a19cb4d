import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaTile } from '@/components/modules/media/media-tile';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { radii } from '@/config/theme';
import { useRetainedMoments } from '@/hooks/moments/use-retained-moments';
import { createStyles } from '@/hooks/use-theme';
import { formatDate } from '@/i18n/format-date';
import { listMediaItems } from '@/services/moments/moment-media';
import type { Moment } from '@/services/moments/types';

import { AUDIENCE_ICONS, getAudienceName } from './audience-text';

interface Props {
  moment: Moment;
  hasAudienceBadge: boolean;
  /** When defined, the tile is a checkbox. */
  selected?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

/** A Moment's first item. It fills its parent. */
export function MomentTile({
  moment,
  hasAudienceBadge,
  selected,
  ...handlers
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [cover, ...otherItems] = listMediaItems(moment);
  const audience = hasAudienceBadge ? moment.sharing?.audience : undefined;
  const label =
    moment.caption ??
    t('moments.grid.tileLabel', { date: formatDate(moment.createdAt) });
  useRetainedMoments([moment.id]);

  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={audience ? `${label}, ${getAudienceName(audience)}` : label}
      {...handlers}
      style={[styles.tile, selected && styles.selected]}
    >
      {cover && <MediaTile item={cover} style={styles.cover} />}
      {audience && (
        <View style={[styles.badge, styles.topLeft]}>
          <Icon name={AUDIENCE_ICONS[audience]} size={14} color="onPrimary" />
        </View>
      )}
      {selected === undefined && otherItems.length > 0 && (
        <View style={[styles.badge, styles.topRight]}>
          <Icon name="copy" size={13} color="onPrimary" />
        </View>
      )}
      {selected !== undefined && (
        <View
          style={[
            styles.badge,
            styles.topRight,
            styles.checkbox,
            selected && styles.checked,
          ]}
        >
          {selected && <Icon name="checkmark" size={16} color="onPrimary" />}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { flex: 1, borderRadius: radii.input },
  selected: { transform: [{ scale: 0.92 }] },
  cover: { flex: 1, borderRadius: radii.input },
  badge: {
    position: 'absolute',
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  topLeft: { top: 6, left: 6 },
  topRight: { top: 6, right: 6 },
  checkbox: { borderWidth: 2, borderColor: colors.onPrimary },
  checked: { backgroundColor: colors.primary },
}));
