import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { TimelineRow } from '@/services/messaging/view-models';

import { getDisplayName } from '../message-summary';
import { TimelineNotice } from './timeline-notice';

interface Props {
  row: Extract<TimelineRow, { type: 'new-device' }>;
}

export function DeviceChangeNotice({
  row: { user, isOwnAccount },
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const verifyButton = user && !isOwnAccount && (
    <Button
      variant="text"
      size="small"
      label={t('conversation.verify')}
      onPress={() => navigation.navigate('SafetyNumber', { user })}
    />
  );

  return (
    <TimelineNotice icon="shield-half" tone="warning" action={verifyButton}>
      {isOwnAccount
        ? t('conversation.newOwnDevice')
        : t('conversation.newDevice', { name: getDisplayName(user) })}
    </TimelineNotice>
  );
}
