import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '@/components/ui/option-row';
import { useFriendSummary } from '@/hooks/friends/use-friend-summary';
import type { Schemas } from '@/services/api/types';
import type { Audience } from '@/services/moments/types';

import { AUDIENCE_ICONS, formatNames, getAudienceName } from './audience-text';

const AUDIENCES: Audience[] = ['friends', 'close', 'except', 'only_me'];

interface Props {
  audience: Audience | undefined;
  exceptUsers: Schemas['UserSummary'][];
  onSelect(audience: Audience): void;
  onEditCloseList(): void;
  onEditExceptList(): void;
}

export function AudienceOptions({
  audience,
  exceptUsers,
  onSelect,
  onEditCloseList,
  onEditExceptList,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { data: summary } = useFriendSummary();

  function describeCloseList(count: number): string {
    return count === 0
      ? t('moments.audience.closeListEmpty')
      : t('moments.audience.personCount', { count });
  }

  const descriptions: Record<Audience, string | undefined> = {
    friends:
      summary &&
      t('moments.audience.friendCount', { count: summary.friendCount }),
    close: summary && describeCloseList(summary.closeFriendCount),
    except:
      exceptUsers.length > 0
        ? t('moments.audience.exceptNames', { names: formatNames(exceptUsers) })
        : t('moments.audience.exceptEmpty'),
    only_me: t('moments.audience.onlyMe'),
  };
  const actions: Partial<Record<Audience, { label: string; onPress(): void }>> =
    {
      close: {
        label: t('moments.audience.editCloseList'),
        onPress: onEditCloseList,
      },
      except: {
        label: t('moments.audience.changeExceptList'),
        onPress: onEditExceptList,
      },
    };

  return (
    <View role="radiogroup">
      {AUDIENCES.map((option) => (
        <OptionRow
          key={option}
          icon={`${AUDIENCE_ICONS[option]}-outline`}
          title={getAudienceName(option)}
          description={descriptions[option]}
          selected={option === audience}
          action={option === audience ? actions[option] : undefined}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}
