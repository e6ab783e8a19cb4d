import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import {
  findContactMatches,
  type ContactMatch,
} from '@/services/contacts/contact-matches';

/** Lookups are rate-limited, so a result is reused until it has been unused for this long. */
const CACHE_DURATION_MS = 10 * 60_000;

/** Lists the contacts who have an account. Enable it only with the contacts permission. */
export function useContactMatches(
  isEnabled: boolean,
): UseQueryResult<ContactMatch[]> {
  const { api, platform } = useAccount();

  return useQuery({
    queryKey: ['contact-matches'],
    enabled: isEnabled,
    queryFn: async () =>
      findContactMatches(api, await platform.contacts.listContacts()),
    staleTime: 'static',
    gcTime: CACHE_DURATION_MS,
  });
}
