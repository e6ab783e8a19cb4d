import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';

import { ResetHeader } from './reset-header';

const results = {
  done: {
    icon: 'lock-closed-outline',
    accentIcon: 'checkmark',
    actionKey: 'auth.signIn.submit',
    routeName: 'SignIn',
  },
  expired: {
    icon: 'link-outline',
    accentIcon: 'time',
    actionKey: 'auth.resetPassword.requestNewLink',
    routeName: 'ForgotPassword',
  },
} as const;

export function ResetResult({
  status,
}: {
  status: keyof typeof results;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, accentIcon, actionKey, routeName } = results[status];
  // The desktop and a signed-in phone have no password sign-in routes.
  const hasRoute = useNavigationState((state) =>
    state.routeNames.includes(routeName),
  );

  function openRoute(): void {
    navigation.reset({ routes: [{ name: 'Welcome' }, { name: routeName }] });
  }

  return (
    <Screen
      header={<ResetHeader />}
      footer={hasRoute && <Button label={t(actionKey)} onPress={openRoute} />}
    >
      <EmptyState
        icon={icon}
        accentIcon={accentIcon}
        title={t(`auth.resetPassword.${status}Title`)}
        description={t(`auth.resetPassword.${status}Description`)}
      />
    </Screen>
  );
}
