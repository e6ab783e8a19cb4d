import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { FieldMessage } from './field-message';
import { Sheet } from './sheet';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Names the consequence of confirming. */
  description: string;
  confirmLabel: string;
  /** For a sheet whose own action is a cancellation. */
  cancelLabel?: string;
  /** The caller closes the sheet when the action has succeeded. */
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive = false,
  loading,
  error,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <FieldMessage error={error} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            disabled={loading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
