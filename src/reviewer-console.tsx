import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SheetPresentationContext } from '@/components/ui/sheet-context';
import { useConsoleSignIn } from '@/hooks/review/use-console-sign-in';
import { ReviewerSessionContext } from '@/hooks/review/use-reviewer-session';
import { ColorSchemeProvider } from '@/providers/color-scheme-provider';
import { UiProvider } from '@/providers/ui-provider';
import { ConsoleScreen } from '@/screens/reviewer-console/console-screen';
import { ConsoleSignInScreen } from '@/screens/reviewer-console/console-sign-in-screen';

/** The page at `/review`. It shares no session, store or socket with the desktop app. */
export default function ReviewerConsole({
  apiUrl,
}: {
  apiUrl: string;
}): ReactElement {
  const { session, hasExpired, signIn } = useConsoleSignIn(apiUrl);

  return (
    <ColorSchemeProvider>
      <SheetPresentationContext value="dialog">
        <UiProvider>
          {session ? (
            <ReviewerSessionContext value={session}>
              <QueryClientProvider client={session.queryClient}>
                <ConsoleScreen />
              </QueryClientProvider>
            </ReviewerSessionContext>
          ) : (
            <ConsoleSignInScreen hasExpired={hasExpired} onSignIn={signIn} />
          )}
        </UiProvider>
      </SheetPresentationContext>
    </ColorSchemeProvider>
  );
}
