import type { TestLoginId } from '../test-logins/test-logins';
import type { SeedAccounts } from './seed-accounts';
import {
  addComment,
  likeMoment,
  type MomentContent,
  shareMoment,
} from './share-moment';

interface SeedMoment extends Omit<MomentContent, 'exceptUserIds'> {
  owner: TestLoginId;
  except?: TestLoginId[];
  likes?: TestLoginId[];
  comments?: [author: TestLoginId, text: string][];
}

/** Oldest first. Ana has one Moment or more with each audience. */
const MOMENTS: SeedMoment[] = [
  {
    owner: 'ana',
    items: ['plant'],
    caption: 'Dia 40. Continua viva.',
    audience: 'only_me',
  },
  {
    owner: 'lucia',
    items: ['plant', 'coffee'],
    caption: 'Bom dia, meus amores! A varanda está pronta pro domingo.',
    likes: ['ana', 'diego'],
    comments: [['diego', 'Guarda um pedaço pra mim, Vó']],
  },
  {
    owner: 'ana',
    items: ['town', 'coffee'],
    caption: 'Me perdi em Paraty e achei o melhor café da cidade.',
    likes: ['joana', 'rafael', 'lucia'],
  },
  { owner: 'ana', items: ['kites'], likes: ['bruno'] },
  {
    owner: 'bruno',
    items: [
      'hills',
      'town',
      'coffee',
      'kites',
      'beach',
      'boat',
      'plant',
      'sunset',
      'bonfire',
    ],
    caption: '1.200 km, nove paradas, uma playlist.',
    likes: ['ana', 'carla', 'rafael'],
    comments: [['rafael', 'Aquela playlist foi um crime']],
  },
  {
    owner: 'ana',
    items: ['hills'],
    caption: 'Acordei às cinco pra ver isso. Valeu a pena.',
    likes: ['carla', 'marina'],
  },
  {
    owner: 'marina',
    items: ['video'],
    caption: 'Primeira vez no leme ⛵',
    audience: 'close',
    likes: ['ana', 'carla'],
    comments: [
      ['ana', 'Capitã Marina!'],
      ['marina', 'Sábado que vem você é da tripulação'],
    ],
  },
  {
    owner: 'ana',
    items: ['cake'],
    caption: 'Bolo de teste pra festa surpresa do Bruno. Bico calado!',
    audience: 'except',
    except: ['bruno', 'rafael'],
    likes: ['lucia', 'carla'],
    comments: [['lucia', 'Mais chocolate, minha filha']],
  },
  {
    owner: 'carla',
    items: ['gif'],
    caption: 'Contando os dias pro São João 🔥',
    likes: ['joana', 'marina', 'bruno'],
    comments: [['joana', 'Meu vestido já está pronto']],
  },
  {
    owner: 'diego',
    items: ['town', 'kites', 'coffee', 'hills'],
    caption: 'Olinda num sábado de vento.',
    likes: ['lucia', 'bruno'],
  },
  {
    owner: 'ana',
    items: ['sunset', 'beach', 'video'],
    caption: 'Três dias sem sinal, o melhor fim de semana do ano.',
    audience: 'close',
    likes: ['carla', 'diego', 'marina', 'ana'],
    comments: [
      ['diego', 'Então por isso você não respondia'],
      ['marina', 'Me leva na próxima!'],
    ],
  },
];

export async function seedMoments(accounts: SeedAccounts): Promise<void> {
  for (const {
    owner,
    except = [],
    likes = [],
    comments = [],
    ...content
  } of MOMENTS) {
    const exceptUserIds = except.map((login) => accounts[login].userId);
    const { id, createdAt } = await shareMoment(accounts[owner], {
      ...content,
      exceptUserIds,
    });

    // Leaves only the reactions to the newest Moment unread.
    await accounts[owner].api.POST('/moment-activity/read', {
      body: { until: createdAt },
    });

    await Promise.all(likes.map((login) => likeMoment(accounts[login], id)));
    for (const [author, text] of comments) {
      await addComment(accounts[author], id, text);
    }
  }
}
