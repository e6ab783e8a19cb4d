import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { MomentSkeleton } from '@/components/modules/moments/moment-skeleton';
import { MomentThread } from '@/components/modules/moments/moment-thread';
import { MomentUnavailable } from '@/components/modules/moments/moment-unavailable';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useMoment } from '@/hooks/moments/use-moment';
import type { ScreenProps } from '@/navigation/routes';

export function MomentDetailScreen({
  route,
}: ScreenProps<'MomentDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const query = useMoment(route.params.momentId);

  return (
    // The offset cancels the bottom inset, which the open keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen header={<Header title={t('moments.detail.title')} />}>
        {query.data && <OfflineBanner />}
        <QueryState query={query} skeleton={<MomentSkeleton cardCount={1} />}>
          {(moment) =>
            moment ? (
              <MomentThread moment={moment} onDeleted={navigation.goBack} />
            ) : (
              <MomentUnavailable />
            )
          }
        </QueryState>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
