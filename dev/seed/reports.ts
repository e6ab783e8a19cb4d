import { unwrapResponse } from '@/services/api/client';

import { openDirectChat, sendText } from '../messaging/messaging-client';
import type { SeedAccounts } from './seed-accounts';

const SCAM_TEXT =
  'Oi vó, troquei de número! Consegue me mandar R$ 800 agora? Amanhã devolvo.';

/** One open report each of a message, a Moment and a user. */
export async function seedReports(accounts: SeedAccounts): Promise<void> {
  const { ana, carla, lucia, pedro } = accounts;

  const chatId = await openDirectChat(pedro, lucia);
  await lucia.api.POST('/reports', {
    body: {
      targetType: 'message',
      targetId: await sendText(pedro, chatId, SCAM_TEXT),
      reason: 'scam',
      messageText: SCAM_TEXT,
      details: 'Não conheço esse rapaz, e ele não é meu neto.',
    },
  });

  const { items } = await unwrapResponse(ana.api.GET('/moments'));
  const moment = items.find(({ owner }) => owner.id !== ana.userId);
  if (!moment) {
    throw new Error("Ana's feed has no Moment of another user");
  }
  await ana.api.POST('/reports', {
    body: {
      targetType: 'moment',
      targetId: moment.id,
      reason: 'other',
      details: 'Essa foto é minha e foi publicada sem crédito.',
    },
  });

  await carla.api.POST('/reports', {
    body: { targetType: 'user', targetId: pedro.userId, reason: 'spam' },
  });
}
