import { useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui/toast';
import { useAppServices } from '@/hooks/app/use-app-services';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

type LinkName = keyof Schemas['ServiceLinks'];

/** Returns a function that opens one of the pages that the server's settings name. */
export function useOpenServiceLink(): (name: LinkName) => void {
  const { publicApi, platform } = useAppServices();
  const queryClient = useQueryClient();

  return (name) => {
    queryClient
      .fetchQuery({
        queryKey: ['service-links'],
        queryFn: () => unwrapResponse(publicApi.GET('/links')),
      })
      .then((links) => platform.links.openUrl(links[name]))
      .catch(showErrorToast);
  };
}
