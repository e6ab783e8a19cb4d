import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';

import { BenefitList } from './benefit-list';
import { PrivacyNote } from './privacy-note';
import { VerificationHero } from './verification-hero';

export function VerificationIntro({
  onStart,
}: {
  onStart(): void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen
      scrollable
      header={<Header title={t('verification.title')} />}
      footer={
        <Button label={t('verification.intro.start')} onPress={onStart} />
      }
    >
      <VerificationHero
        icon="shield-checkmark"
        title={t('verification.intro.title')}
        description={t('verification.intro.description')}
      />
      <BenefitList />
      <PrivacyNote />
    </Screen>
  );
}
