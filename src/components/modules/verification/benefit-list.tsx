import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

const BENEFITS = [
  { name: 'badge', icon: 'checkmark-circle-outline' },
  { name: 'sending', icon: 'paper-plane-outline' },
  { name: 'receiving', icon: 'wallet-outline' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`verification.benefits.${name}.title`)}
          description={t(`verification.benefits.${name}.description`)}
        />
      ))}
    </ListGroup>
  );
}
