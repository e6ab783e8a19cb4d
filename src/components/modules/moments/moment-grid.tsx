import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/paged-list';
import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { MomentSelection } from '@/hooks/moments/use-moment-selection';
import type { PagedQuery } from '@/hooks/use-paged-query';
import type { Moment } from '@/services/moments/types';

import { MomentTile } from './moment-tile';

const COLUMN_COUNT = 3;
const CELL_PADDING = 3;
const SKELETON_TILE_COUNT = 9;

interface Props {
  query: PagedQuery<Moment>;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Makes the tiles selectable, and shows their audiences. */
  selection?: MomentSelection;
}

export function MomentGrid({
  query,
  emptyState,
  header,
  selection,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function renderTile(moment: Moment): ReactElement {
    const toggleMoment = selection && (() => selection.toggleMoment(moment));
    const openMoment = (): void =>
      navigation.navigate('MomentDetail', { momentId: moment.id });

    return (
      <View style={styles.cell}>
        <MomentTile
          moment={moment}
          hasAudienceBadge={selection !== undefined}
          selected={
            selection?.isSelecting
              ? selection.selectedMoments.includes(moment)
              : undefined
          }
          onPress={
            selection?.isSelecting && toggleMoment ? toggleMoment : openMoment
          }
          onLongPress={toggleMoment}
        />
      </View>
    );
  }

  const skeleton = (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      {range(SKELETON_TILE_COUNT).map((index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton height="100%" radius={radii.input} />
        </View>
      ))}
    </View>
  );

  return (
    <View style={styles.grid}>
      <PagedList
        query={query}
        columnCount={COLUMN_COUNT}
        getKey={(moment) => moment.id}
        renderRow={renderTile}
        header={header && <View style={styles.header}>{header}</View>}
        skeleton={skeleton}
        emptyState={emptyState}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: spacing.gutter - CELL_PADDING },
  header: { paddingBottom: spacing.md, paddingHorizontal: CELL_PADDING },
  cell: { width: '100%', aspectRatio: 1, padding: CELL_PADDING },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '33.33%' },
});
