import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { MomentGrid } from '@/components/modules/moments/moment-grid';
import { SelectionActions } from '@/components/modules/moments/selection-actions';
import { ViewAsGrid } from '@/components/modules/moments/view-as-grid';
import { ViewAsSheet } from '@/components/modules/moments/view-as-sheet';
import { Chip } from '@/components/ui/chip';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useUserMoments } from '@/hooks/moments/use-moment-lists';
import { useMomentSelection } from '@/hooks/moments/use-moment-selection';
import type { Schemas } from '@/services/api/types';

export function MyMomentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useUserMoments(useAccount().userId);
  const selection = useMomentSelection(query.data ?? []);
  const [viewer, setViewer] = useState<Schemas['UserSummary'] | null>(null);
  const [isChoosingViewer, setIsChoosingViewer] = useState(false);
  const { isSelecting, selectedMoments } = selection;

  function selectViewer(user: Schemas['UserSummary']): void {
    setViewer(user);
    setIsChoosingViewer(false);
  }

  const header = isSelecting ? (
    <Header
      backIcon="close"
      title={t('moments.mine.selectedCount', { count: selectedMoments.length })}
      onBack={selection.stopSelecting}
    />
  ) : (
    <Header title={t('moments.mine.title')} />
  );

  const tools = (
    <View style={styles.tools}>
      <Chip
        tinted
        icon="eye-outline"
        label={t('moments.mine.viewAs')}
        onPress={() => {
          selection.stopSelecting();
          setIsChoosingViewer(true);
        }}
      />
      {!isSelecting && (
        <Chip
          icon="checkmark-circle-outline"
          label={t('moments.mine.select')}
          onPress={selection.startSelecting}
        />
      )}
    </View>
  );

  const emptyState = (
    <EmptyState
      icon="camera-outline"
      accentIcon="sparkles"
      title={t('moments.mine.emptyTitle')}
      description={t('moments.mine.emptyDescription')}
      action={{
        label: t('moments.composer.title'),
        onPress: () => navigation.navigate('NewMoment'),
      }}
    />
  );

  return (
    <Screen
      header={header}
      footer={isSelecting && <SelectionActions selection={selection} />}
    >
      {query.data && <OfflineBanner />}
      {viewer ? (
        <ViewAsGrid viewer={viewer} onExit={() => setViewer(null)} />
      ) : (
        <MomentGrid
          query={query}
          selection={selection}
          header={query.data?.length ? tools : undefined}
          emptyState={emptyState}
        />
      )}
      {isChoosingViewer && (
        <ViewAsSheet
          onSelect={selectViewer}
          onClose={() => setIsChoosingViewer(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
