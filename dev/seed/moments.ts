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
    caption: 'Day 40. Still alive.',
    audience: 'only_me',
  },
  {
    owner: 'lucia',
    items: ['plant', 'coffee'],
    caption: 'Bom dia, meus amores! The veranda is ready for Sunday.',
    likes: ['ana', 'diego'],
    comments: [['diego', 'Save me a slice, Vó']],
  },
  {
    owner: 'ana',
    items: ['town', 'coffee'],
    caption: 'Got lost in Paraty and found the best coffee in town.',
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
    caption: '1,200 km, nine stops, one playlist.',
    likes: ['ana', 'carla', 'rafael'],
    comments: [['rafael', 'That playlist was a crime']],
  },
  {
    owner: 'ana',
    items: ['hills'],
    caption: 'Up at five for this. Worth it.',
    likes: ['carla', 'marina'],
  },
  {
    owner: 'marina',
    items: ['video'],
    caption: 'First time at the helm ⛵',
    audience: 'close',
    likes: ['ana', 'carla'],
    comments: [
      ['ana', 'Captain Marina!'],
      ['marina', 'You are crew next Saturday'],
    ],
  },
  {
    owner: 'ana',
    items: ['cake'],
    caption: "Test run for Bruno's surprise party. Not a word!",
    audience: 'except',
    except: ['bruno', 'rafael'],
    likes: ['lucia', 'carla'],
    comments: [['lucia', 'More chocolate, minha filha']],
  },
  {
    owner: 'carla',
    items: ['gif'],
    caption: 'Counting the days to São João 🔥',
    likes: ['joana', 'marina', 'bruno'],
    comments: [['joana', 'I already have the dress']],
  },
  {
    owner: 'diego',
    items: ['town', 'kites', 'coffee', 'hills'],
    caption: 'Olinda on a windy Saturday.',
    likes: ['lucia', 'bruno'],
  },
  {
    owner: 'ana',
    items: ['sunset', 'beach', 'video'],
    caption: 'Three days, no signal, best weekend of the year.',
    audience: 'close',
    likes: ['carla', 'diego', 'marina', 'ana'],
    comments: [
      ['diego', 'So that is why you never answered'],
      ['marina', 'Take me next time!'],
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
