import type { ComponentProps, ReactElement } from 'react';

import { Header } from '@/components/common/header';

import { WalletOfflineBanner } from './wallet-offline-banner';

/** The header of a screen whose actions are disabled offline. */
export function WalletHeader(
  props: ComponentProps<typeof Header>,
): ReactElement {
  return (
    <>
      <Header {...props} />
      <WalletOfflineBanner />
    </>
  );
}
