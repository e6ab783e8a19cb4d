import { xor } from 'es-toolkit';

import type { Schemas } from '@/services/api/types';

import type { AudienceSelection, Moment } from './types';

function isSameSelection(
  first: AudienceSelection,
  second: AudienceSelection,
): boolean {
  return (
    first.audience === second.audience &&
    xor(first.exceptUserIds, second.exceptUserIds).length === 0
  );
}

/** Returns the audience that all `moments` have, or null if they differ. */
export function getCommonSelection(
  moments: Moment[],
): AudienceSelection | null {
  const [first, ...others] = moments.flatMap((moment) => moment.sharing ?? []);

  return first && others.every((other) => isSameSelection(first, other))
    ? { audience: first.audience, exceptUserIds: first.exceptUserIds }
    : null;
}

export function getLastSelection({
  lastAudience,
  lastExceptUsers,
}: Schemas['MomentSettings']): AudienceSelection {
  const exceptUserIds = lastExceptUsers.map((user) => user.id);

  // Deleted accounts can empty an except list, which the server refuses.
  return lastAudience === 'except' && exceptUserIds.length === 0
    ? { audience: 'friends', exceptUserIds }
    : { audience: lastAudience, exceptUserIds };
}
