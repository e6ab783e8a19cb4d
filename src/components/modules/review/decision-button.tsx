import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';

import { type Decision, DecisionDialog } from './decision-dialog';

interface Props extends Decision {
  label: string;
  variant?: ComponentProps<typeof Button>['variant'];
  size?: ComponentProps<typeof Button>['size'];
}

/** A decision, behind a dialog that names its consequence. */
export function DecisionButton({
  label,
  variant = 'primary',
  size,
  ...decision
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label={label}
        variant={variant}
        size={size}
        style={variant === 'primary' && styles.primary}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DecisionDialog
          {...decision}
          destructive={variant === 'danger' || variant === 'dangerSecondary'}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ primary: { minWidth: 180 } });
