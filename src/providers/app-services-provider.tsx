import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AppServicesContext } from '@/hooks/app/use-app-services';
import type { AppServices } from '@/services/app-services';
import { createQueryClient } from '@/services/query/query-client';

interface AppServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Restores the session, and renders `children` once its outcome is known. */
export function AppServicesProvider({
  services,
  children,
}: AppServicesProviderProps): ReactNode {
  const { platform, session, sessionStore } = services;
  const sessionState = useStore(sessionStore);
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    void session.restore();
    return () => void session.stop();
  }, [session]);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(platform.network.isOnline());
      return platform.network.subscribe(setOnline);
    });
  }, [platform]);

  if (sessionState.status === 'restoring') {
    // The splash screen is still showing.
    return null;
  }

  const queryClient =
    sessionState.status === 'signed_in'
      ? sessionState.account.queryClient
      : signedOutQueryClient;

  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppServicesContext>
  );
}
