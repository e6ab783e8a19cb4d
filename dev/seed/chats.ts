import type { AccountServices } from '@/services/account/account-services';

import {
  createGroupChat,
  deleteMessage,
  editMessage,
  markChatRead,
  openDirectChat,
  sendPhotos,
  sendText,
  setReaction,
} from '../messaging/messaging-client';
import type { SeedAccounts } from './seed-accounts';

type Line = [sender: AccountServices, text: string];

async function sendLines(chatId: string, lines: Line[]): Promise<void> {
  for (const [sender, text] of lines) {
    await sendText(sender, chatId, text);
  }
}

async function markReadBy(
  chatId: string,
  readers: AccountServices[],
): Promise<void> {
  await Promise.all(readers.map((reader) => markChatRead(reader, chatId)));
}

/** Sends `lines` between two people, who both read them. */
async function seedDirectChat(
  first: AccountServices,
  second: AccountServices,
  lines: Line[],
): Promise<string> {
  const chatId = await openDirectChat(first, second);
  await sendLines(chatId, lines);
  await markReadBy(chatId, [first, second]);
  return chatId;
}

async function seedShortChats(accounts: SeedAccounts): Promise<void> {
  const { ana, bruno, carla, joana, rafael } = accounts;

  await seedDirectChat(ana, joana, [
    [joana, 'Ana, você ainda tem o contato daquela costureira?'],
    [ana, 'Tenho sim! É a Dona Célia, na Vila Madalena. Te mando à noite.'],
    [joana, 'Perfeito, obrigada 💛'],
  ]);
  await seedDirectChat(bruno, carla, [
    [carla, 'Bruno, leva a caixa de som pra Ubatuba?'],
    [bruno, 'Levo! Mas a playlist é minha 😎'],
  ]);
  await seedDirectChat(ana, rafael, [
    [rafael, 'Saiu a programação do festival: https://example.com/festival'],
    [ana, 'Vi agora! Vamos no show de sábado?'],
    [rafael, 'Fechado. Compro os ingressos amanhã cedo.'],
  ]);
}

async function seedFamilyGroup(accounts: SeedAccounts): Promise<void> {
  const { ana, diego, lucia } = accounts;
  const name = 'Família Souza';
  const chatId = await createGroupChat(diego, name, [ana, lucia], 'town');

  const lunchId = await sendText(
    lucia,
    chatId,
    'Bom dia, meus amores! Domingo tem feijoada aqui em casa.',
  );
  await setReaction(ana, chatId, lunchId, '❤️');
  await setReaction(diego, chatId, lunchId, '❤️');
  await sendText(ana, chatId, 'Eu levo o pudim 🍮', lunchId);
  await sendLines(chatId, [
    [diego, 'Chego meio-dia. Precisa de alguma coisa do mercado, vó?'],
    [lucia, 'Só laranja e couve, meu filho.'],
  ]);
  await sendPhotos(diego, chatId, ['plant']);
  await markReadBy(chatId, [ana, diego, lucia]);
}

async function seedMarinaChat({ ana, marina }: SeedAccounts): Promise<void> {
  const chatId = await seedDirectChat(ana, marina, [
    [marina, 'Amiga, passei na entrevista!!!'],
    [ana, 'EU SABIA! Parabéns, Mari 🎉'],
    [ana, 'Isso pede um café pra comemorar'],
  ]);

  await sendPhotos(marina, chatId, ['coffee'], 'Pode ser naquele da esquina?');
  const timeId = await sendText(ana, chatId, 'Pode! Quinta às 15h?');
  await editMessage(ana, chatId, timeId, 'Pode! Quinta às 16h?');
  await setReaction(marina, chatId, timeId, '👍');
  await sendText(marina, chatId, 'Combinado, te conto tudo lá');
  await markReadBy(chatId, [ana, marina]);
}

/** Ana has five unread messages here. */
async function seedTripGroup(accounts: SeedAccounts): Promise<void> {
  const { ana, bruno, carla, diego, marina, joana } = accounts;
  const members = [bruno, carla, diego, marina, joana];
  const name = 'Fim de semana em Ubatuba';
  const chatId = await createGroupChat(ana, name, members, 'beach');

  await sendLines(chatId, [
    [ana, 'Gente, bora fechar a viagem do feriado?'],
    [bruno, 'Bora! Posso ir de carro, cabem mais três.'],
  ]);
  const mistakeId = await sendText(diego, chatId, 'Mãe, já almocei');
  await deleteMessage(diego, chatId, mistakeId);
  await sendText(diego, chatId, 'Ops, grupo errado 😅 Tô dentro!');
  await markReadBy(chatId, [ana]);

  const photosId = await sendPhotos(
    carla,
    chatId,
    ['beach', 'sunset', 'hills'],
    'Olha a vista da casa que eu achei',
  );
  await setReaction(marina, chatId, photosId, '😍');
  await setReaction(joana, chatId, photosId, '😍');
  await setReaction(bruno, chatId, photosId, '🔥');
  await sendText(marina, chatId, 'Que lugar! Quanto fica pra cada?', photosId);
  await sendLines(chatId, [
    [carla, 'R$ 180 por pessoa, as duas noites'],
    [joana, 'Por mim pode reservar'],
    [carla, 'Reservei a casa!'],
  ]);
  await markReadBy(chatId, members);
}

/** Ana has two unread messages here. */
async function seedBrunoChat({ ana, bruno }: SeedAccounts): Promise<void> {
  const chatId = await seedDirectChat(ana, bruno, [
    [ana, 'E aí, pegou muito trânsito na serra?'],
    [bruno, 'Um pouco, mas valeu a pena'],
  ]);

  const photoId = await sendPhotos(bruno, chatId, ['beach'], 'Cheguei!');
  await setReaction(ana, chatId, photoId, '😍');
  await sendText(ana, chatId, 'Que inveja! Guarda um lugar pra mim', photoId);
  await markReadBy(chatId, [ana, bruno]);

  await sendLines(chatId, [
    [bruno, 'Já está guardado 😄'],
    [bruno, 'Me avisa quando sair de São Paulo?'],
  ]);
}

/** Seeds the chats from the oldest to the most recent. Pedro has none. */
export async function seedChats(accounts: SeedAccounts): Promise<void> {
  const { ana, lucia } = accounts;

  await seedShortChats(accounts);
  await seedFamilyGroup(accounts);
  await seedDirectChat(ana, lucia, [
    [lucia, 'Minha neta, você está se alimentando direito?'],
    [ana, 'Estou sim, vó! Morrendo de saudade do seu bolo de fubá.'],
    [lucia, 'Vou fazer um só pra você.'],
    [ana, 'Até domingo ❤️'],
  ]);
  await seedMarinaChat(accounts);
  await seedTripGroup(accounts);
  await seedBrunoChat(accounts);
}
