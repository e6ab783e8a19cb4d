import { nativeNotifications } from './notifications';

jest.mock('expo-notifications', () => {
  const content = { data: { conversationId: 'c1' } };
  let response = { notification: { request: { content } } };

  return {
    getLastNotificationResponse: () => response,
    clearLastNotificationResponse() {
      response = null;
    },
  };
});

it('reports the tap that launched the app only once', () => {
  expect(nativeNotifications.takeLaunchTap()).toEqual({ conversationId: 'c1' });
  expect(nativeNotifications.takeLaunchTap()).toBeNull();
});
