import type { ReactElement } from 'react';

import { Header } from '@/components/common/header';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';

export function ResetHeader(): ReactElement {
  const navigation = useAppNavigation();

  // A link that launches the app leaves no screen under this one.
  function closeScreen(): void {
    const [firstRouteName] = navigation.getState().routeNames;

    if (navigation.canGoBack()) {
      navigation.goBack();
    } else if (firstRouteName) {
      navigation.reset({ routes: [{ name: firstRouteName }] });
    }
  }

  return <Header backIcon="close" onBack={closeScreen} />;
}
