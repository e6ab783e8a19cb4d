import { createMemoryPlatform } from '../../dev/stand-ins/memory-platform';
import { createPhoneLinking } from './phone-linking';

it('starts at the conversation of the notification that launched the app', async () => {
  const platform = createMemoryPlatform();
  platform.notifications.launchTap = { conversationId: 'c1' };

  const url = await createPhoneLinking(platform).getInitialURL();

  expect(url).toBe('ciranda://chats/c1');
});

it('opens the conversation of a notification tapped while running', () => {
  const platform = createMemoryPlatform();
  const openUrl = jest.fn();
  createPhoneLinking(platform).subscribe(openUrl);

  platform.notifications.simulateTap({ conversationId: 'c1' });

  expect(openUrl).toHaveBeenCalledWith('ciranda://chats/c1');
});

it('ignores the tap of a notification that names no screen', () => {
  const platform = createMemoryPlatform();
  const openUrl = jest.fn();
  createPhoneLinking(platform).subscribe(openUrl);

  platform.notifications.simulateTap({ type: 'unknown' });

  expect(openUrl).not.toHaveBeenCalled();
});
