import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { MomentsPrivacySection } from '@/components/modules/moments/moments-privacy-section';
import { MessagingPrivacySection } from '@/components/modules/privacy/messaging-privacy-section';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  const header = (
    <>
      <Header title={t('privacy.title')} />
      <OfflineBanner />
    </>
  );

  return (
    <Screen scrollable header={header}>
      <MomentsPrivacySection />
      <MessagingPrivacySection />
    </Screen>
  );
}
