import { screen, waitFor } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildPage } from '@test/builders/friends';
import { buildOwnMoment } from '@test/builders/moments';
import { serveMoments } from '@test/fake-moments';
import { createTestApp } from '@test/test-app';

it('marks the activity as read up to the newest row shown', async () => {
  const app = createTestApp();
  const createdAt = '2026-03-01T13:00:00Z';
  const [media] = buildOwnMoment(0).media;
  const like = {
    id: 'like-1',
    kind: 'like',
    actor: buildUserSummary(),
    momentId: 'm0',
    media,
    createdAt,
    isRead: false,
  };
  serveMoments(app.api);
  app.api.on('GET', '/moment-activity', () => buildPage([like]));
  app.api.on('POST', '/moment-activity/read', () => undefined);
  await app.signIn();

  await app.render('moments/activity');

  await screen.findByText('Bruno Lima liked your Moment');
  await waitFor(() =>
    expect(app.api.getRequests('POST', '/moment-activity/read')).toMatchObject([
      { body: { until: createdAt } },
    ]),
  );
});
