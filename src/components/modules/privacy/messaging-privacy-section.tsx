import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/common/query-state';
import { Skeleton } from '@/components/ui/skeleton';
import { radii } from '@/config/theme';
import { usePrivacySettings } from '@/hooks/privacy/use-privacy-settings';

import { PrivacyOptionGroup } from './privacy-option-group';

const OPTION_ICONS = {
  everyone: 'earth-outline',
  friends: 'people-outline',
  nobody: 'eye-off-outline',
} as const;

/** The last-seen and find-by-phone settings. */
export function MessagingPrivacySection(): ReactElement {
  const { t } = useTranslation();
  const { query, pendingChange, saveChange } = usePrivacySettings();

  function createOption<Value extends keyof typeof OPTION_ICONS>(value: Value) {
    const key: keyof typeof OPTION_ICONS = value;

    return {
      value,
      label: t(`privacy.options.${key}`),
      icon: OPTION_ICONS[key],
    };
  }

  const skeleton = (
    <>
      <Skeleton height={190} radius={radii.card} />
      <Skeleton height={260} radius={radii.card} />
    </>
  );

  return (
    <QueryState query={query} skeleton={skeleton}>
      {(settings) => (
        <>
          <PrivacyOptionGroup
            title={t('privacy.lastSeen.title')}
            description={t('privacy.lastSeen.description')}
            options={[createOption('friends'), createOption('nobody')]}
            value={
              pendingChange.lastSeenVisibility ?? settings.lastSeenVisibility
            }
            onChange={(lastSeenVisibility) =>
              saveChange({ lastSeenVisibility })
            }
          />
          <PrivacyOptionGroup
            title={t('privacy.phone.title')}
            description={t('privacy.phone.description')}
            options={[
              createOption('everyone'),
              createOption('friends'),
              createOption('nobody'),
            ]}
            value={pendingChange.phoneVisibility ?? settings.phoneVisibility}
            onChange={(phoneVisibility) => saveChange({ phoneVisibility })}
          />
        </>
      )}
    </QueryState>
  );
}
