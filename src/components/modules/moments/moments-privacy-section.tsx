import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PrivacyOptionGroup } from '@/components/modules/privacy/privacy-option-group';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import { showErrorToast } from '@/components/ui/toast';
import { radii, spacing } from '@/config/theme';
import {
  useMomentSettings,
  useUpdateMomentSettings,
} from '@/hooks/moments/use-moment-settings';
import type { Schemas } from '@/services/api/types';

import { AUDIENCE_ICONS, formatNames, getAudienceName } from './audience-text';
import { FriendPickerSheet } from './friend-picker-sheet';
import { RetryBanner } from './retry-banner';

const PRIVACY_VALUES: Schemas['MomentPrivacy'][] = [
  'friends',
  'close',
  'only_me',
];

export function MomentsPrivacySection(): ReactElement {
  const { t } = useTranslation();
  const query = useMomentSettings();
  const privacyUpdate = useUpdateMomentSettings();
  const hiddenListUpdate = useUpdateMomentSettings();
  const [isEditingHiddenList, setIsEditingHiddenList] = useState(false);
  const pendingPrivacy = privacyUpdate.isPending
    ? privacyUpdate.variables.privacy
    : undefined;

  const options = PRIVACY_VALUES.map((value) => ({
    value,
    label: getAudienceName(value),
    icon: `${AUDIENCE_ICONS[value]}-outline` as const,
  }));

  function closeHiddenList(): void {
    setIsEditingHiddenList(false);
    hiddenListUpdate.reset();
  }

  if (!query.data) {
    return query.error ? (
      <RetryBanner query={query} />
    ) : (
      <Skeleton height={320} radius={radii.card} />
    );
  }

  const { privacy, hiddenUsers } = query.data;

  return (
    <View style={styles.section}>
      <PrivacyOptionGroup
        title={t('moments.privacy.title')}
        description={t('moments.privacy.description')}
        options={options}
        value={pendingPrivacy ?? privacy}
        onChange={(value) =>
          privacyUpdate.mutate(
            { privacy: value },
            { onError: (error) => showErrorToast(error) },
          )
        }
      />
      <ListGroup>
        <ListRow
          icon="eye-off-outline"
          title={t('moments.privacy.hideFrom')}
          description={
            formatNames(hiddenUsers) || t('moments.privacy.nobodyHidden')
          }
          onPress={() => setIsEditingHiddenList(true)}
        />
      </ListGroup>
      {isEditingHiddenList && (
        <FriendPickerSheet
          title={t('moments.privacy.hideFrom')}
          description={t('moments.privacy.hideFromDescription')}
          submitLabel={t('common.save')}
          initialIds={hiddenUsers.map((user) => user.id)}
          initialUsers={hiddenUsers}
          isSaving={hiddenListUpdate.isPending}
          error={hiddenListUpdate.error}
          onSubmit={(hiddenUserIds) =>
            hiddenListUpdate.mutate(
              { hiddenUserIds },
              { onSuccess: closeHiddenList },
            )
          }
          onClose={closeHiddenList}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginBottom: spacing.lg } });
