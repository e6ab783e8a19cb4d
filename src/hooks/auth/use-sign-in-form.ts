import { useState } from 'react';

import { useAppServices } from '@/hooks/app/use-app-services';
import { useApiForm, type ApiForm } from '@/hooks/use-api-form';
import { signInSchema } from '@/schema/account';
import { hasErrorCode } from '@/services/api/api-error';
import type { Schemas } from '@/services/api/types';

const initialValues = { identifier: '', password: '' };

type SignInValues = typeof initialValues;

interface SignInForm extends ApiForm<SignInValues> {
  /** Whether the last attempt was refused because of a suspension. */
  isSuspended: boolean;
  /** Defined while the user must choose a device to remove. */
  deviceChoice?: {
    devices: Schemas['Device'][];
    selectedDeviceId: string | undefined;
    onSelect: (deviceId: string) => void;
    onClose: () => void;
  };
}

export function useSignInForm(): SignInForm {
  const { session } = useAppServices();
  const [devices, setDevices] = useState<Schemas['Device'][] | null>();
  const [replacedDeviceId, setReplacedDeviceId] = useState<string>();
  const [isSuspended, setIsSuspended] = useState(false);

  async function signIn(values: SignInValues): Promise<void> {
    try {
      await session.signIn({ ...signInSchema.cast(values), replacedDeviceId });
    } catch (error) {
      setIsSuspended(hasErrorCode(error, 'account_suspended'));
      if (!hasErrorCode(error, 'device_limit_reached')) {
        throw error;
      }
      setReplacedDeviceId(undefined);
      setDevices(error.details.devices);
    }
  }

  function closeDeviceChoice(): void {
    setDevices(undefined);
    setReplacedDeviceId(undefined);
  }

  const form = useApiForm({
    initialValues,
    validationSchema: signInSchema,
    onSubmit: signIn,
  });

  if (!devices) {
    return { ...form, isSuspended };
  }

  return {
    ...form,
    isSuspended,
    deviceChoice: {
      devices,
      selectedDeviceId: replacedDeviceId,
      onSelect: setReplacedDeviceId,
      onClose: closeDeviceChoice,
    },
  };
}
