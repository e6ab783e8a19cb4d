import { lazy, type ReactElement, Suspense } from 'react';

import { DesktopApp, type DesktopAppProps } from '@/desktop-app';

// A bundle of its own, which members never download.
const ReviewerConsole = lazy(() => import('@/reviewer-console'));

export function WebApp(props: DesktopAppProps): ReactElement {
  if (location.pathname !== '/review') {
    return <DesktopApp {...props} />;
  }

  return (
    <Suspense>
      <ReviewerConsole apiUrl={props.apiUrl} />
    </Suspense>
  );
}
