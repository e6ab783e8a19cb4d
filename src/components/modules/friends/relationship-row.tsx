import type { ReactElement } from 'react';

import { UserRow } from '@/components/common/user-row';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { Schemas } from '@/services/api/types';

import { RelationshipControls } from './relationship-controls';

interface Props {
  user: Schemas['UserSummary'];
  /** Undefined while it loads. */
  relationship: Schemas['Relationship'] | undefined;
  description?: string;
}

/** A row that opens the user's profile and offers the relationship's next step. */
export function RelationshipRow({
  user,
  relationship,
  description,
}: Props): ReactElement {
  const navigation = useAppNavigation();

  return (
    <UserRow
      user={user}
      description={description}
      onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      trailing={
        relationship && (
          <RelationshipControls user={user} relationship={relationship} />
        )
      }
    />
  );
}
