import { useState } from 'react';

import type { History } from '@/services/messaging/history/history';

/** Lists each message that has been the oldest loaded one while an older page remained. */
export function usePageStartIds({ messages, nextBefore }: History): string[] {
  const [pageStartIds, setPageStartIds] = useState<string[]>([]);
  const oldestId = messages[0]?.id;

  if (nextBefore !== null && oldestId && !pageStartIds.includes(oldestId)) {
    setPageStartIds([...pageStartIds, oldestId]);
  }
  return pageStartIds;
}
