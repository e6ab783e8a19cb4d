import type { IconName } from '@/components/ui/icon';
import { i18n } from '@/i18n/i18n';
import type { Schemas } from '@/services/api/types';
import type { Audience } from '@/services/moments/types';

const MAX_LISTED_NAME_COUNT = 2;

export const AUDIENCE_ICONS = {
  friends: 'people',
  close: 'star',
  except: 'person-remove',
  only_me: 'lock-closed',
} as const satisfies Record<Audience, IconName>;

export function getAudienceName(audience: Audience): string {
  return i18n.t(`moments.audience.name.${audience}`);
}

/** Returns "`label` · 6 people", or `label` alone for Only me and for an unknown count. */
export function appendViewerCount(
  label: string,
  audience: Audience | undefined,
  viewerCount: number | undefined,
): string {
  return audience === 'only_me' || viewerCount === undefined
    ? label
    : `${label} · ${i18n.t('moments.audience.personCount', { count: viewerCount })}`;
}

/** Returns "Bruno Lima, Rafael Nunes +3". */
export function formatNames(users: Schemas['UserSummary'][]): string {
  const names = users
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((user) => user.displayName)
    .join(', ');
  const moreCount = users.length - MAX_LISTED_NAME_COUNT;

  return moreCount > 0
    ? i18n.t('moments.audience.moreNames', { names, moreCount })
    : names;
}
