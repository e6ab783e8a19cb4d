import { openDirectChat, sendText } from '../../dev/messaging/messaging-client';
import { expect } from '../support/fixtures';
import { test as base } from '../support/moments';

/** The production bundle, served by the server. Any policy violation or foreign request fails the test. */
export const test = base.extend<{ chatId: string }>({
  desktopBuild: 'production',

  /** Ana's chat with Bruno, which has one earlier message. */
  chatId: async ({ ana, bruno }, use) => {
    const chatId = await openDirectChat(ana.account, bruno.account);
    await sendText(bruno.account, chatId, 'Mensagem antiga');
    await use(chatId);
  },

  createContext: async ({ createContext, server, webUrl }, use) => {
    const violations: string[] = [];

    await use(async (options) => {
      const context = await createContext(options);
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) {
          violations.push(message.text());
        }
      });
      context.on('request', (request) => {
        if (
          ![server.apiUrl, webUrl, 'null'].includes(
            new URL(request.url()).origin,
          )
        ) {
          violations.push(request.url());
        }
      });

      return context;
    });

    expect(violations, 'policy violations and third-party requests').toEqual(
      [],
    );
  },
});

export { expect };
