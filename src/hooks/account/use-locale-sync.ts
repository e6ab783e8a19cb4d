import { useEffect } from 'react';

import { useAccount } from '@/hooks/app/use-account';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import { useIsOnline } from '@/hooks/use-is-online';
import { getLanguage } from '@/i18n/i18n';
import { setCurrentUser } from '@/services/account/current-user';
import { unwrapResponse } from '@/services/api/client';
import { logError } from '@/utils/log-error';

/** Saves the phone's language as the account's locale, in which the server writes pushes and emails. */
export function useLocaleSync(): void {
  const { api, queryClient } = useAccount();
  const accountLocale = useCurrentUser().data?.locale;
  const isOnline = useIsOnline();
  const locale = getLanguage();

  useEffect(() => {
    if (isOnline && accountLocale && accountLocale !== locale) {
      unwrapResponse(api.PATCH('/me', { body: { locale } })).then(
        (user) => setCurrentUser(queryClient, user),
        (error) => logError(`Saving locale ${locale} failed`, error),
      );
    }
  }, [accountLocale, api, isOnline, locale, queryClient]);
}
