import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { Moment } from '@/services/moments/types';

interface Props {
  moment: Moment;
  onSelect(kind: 'audience' | 'deletion' | 'report'): void;
  onClose(): void;
}

export function MomentMenu({ moment, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const likesAction: SheetAction = {
    label: t('moments.menu.seeLikes'),
    icon: 'heart-outline',
    onPress: () => navigation.navigate('MomentLikes', { momentId: moment.id }),
  };
  const ownerActions: SheetAction[] = [
    {
      label: t('moments.menu.changeAudience'),
      icon: 'people-outline',
      onPress: () => onSelect('audience'),
    },
    {
      label: t('moments.mine.title'),
      icon: 'grid-outline',
      onPress: () => navigation.navigate('MyMoments'),
    },
    {
      label: t('moments.menu.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => onSelect('deletion'),
    },
  ];
  const profileAction: SheetAction = {
    label: t('moments.menu.viewProfile'),
    icon: 'person-outline',
    onPress: () =>
      navigation.navigate('UserProfile', { userId: moment.owner.id }),
  };
  const reportAction: SheetAction = {
    label: t('reports.action'),
    icon: 'flag-outline',
    destructive: true,
    onPress: () => onSelect('report'),
  };

  return (
    <ActionSheet
      visible
      title={t('moments.card.label', { name: moment.owner.displayName })}
      actions={[
        likesAction,
        ...(moment.sharing ? ownerActions : [profileAction, reportAction]),
      ]}
      onClose={onClose}
    />
  );
}
