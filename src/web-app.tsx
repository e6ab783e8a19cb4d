import { lazy, type ReactElement, Suspense } from 'react';

import { DesktopApp } from '@/desktop-app';

// A bundle of its own, which members never download.
const ReviewerConsole = lazy(() => import('@/reviewer-console'));

export function WebApp({ apiUrl }: { apiUrl: string }): ReactElement {
  if (location.pathname !== '/review') {
    return <DesktopApp apiUrl={apiUrl} />;
  }

  return (
    <Suspense>
      <ReviewerConsole apiUrl={apiUrl} />
    </Suspense>
  );
}
