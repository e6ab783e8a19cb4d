import { buildUserSummary } from '@test/builders/accounts';

import { EMPTY_HISTORY } from '../history/history';
import { createListStabilizer } from './stable-list';
import { buildTimeline } from './timeline';

const users = { bruno: buildUserSummary({ id: 'bruno' }) };

/** `time` is local time, as `2026-03-01T10:00`. */
function buildMessage(sequenceNumber, senderId, time = '2026-03-01T10:00') {
  return {
    id: `m${sequenceNumber}`,
    sequenceNumber,
    senderId,
    createdAt: new Date(time).toISOString(),
    content: { type: 'text', text: 'Oi' },
  };
}

function buildRows(
  messages,
  {
    nextBefore = null,
    unreadRange = null,
    type = 'direct',
    pageStartIds = [],
  } = {},
) {
  return buildTimeline({
    ownUserId: 'ana',
    conversation: {
      id: 'c',
      type,
      deliveredSequenceNumber: 0,
      readSequenceNumber: 0,
    },
    history: { ...EMPTY_HISTORY, messages, nextBefore },
    queuedItems: [],
    users,
    deviceNotices: [],
    unreadRange,
    pageStartIds,
  });
}

function describeRows(rows) {
  return rows.map((row) => (row.type === 'message' ? row.key : row.type));
}

it('separates local days', () => {
  const rows = buildRows([
    buildMessage(1, 'ana', '2026-03-01T23:59'),
    buildMessage(2, 'ana', '2026-03-02T00:01'),
  ]);

  expect(describeRows(rows)).toEqual(['day', 'm1', 'day', 'm2']);
});

it.each([
  ['group', true],
  ['direct', false],
])(
  'in a %s chat, isFirstInGroup is %s below an older page of the same sender',
  (type, expected) => {
    const messages = [buildMessage(8, 'bruno'), buildMessage(9, 'bruno')];

    const rows = buildRows(messages, { type, pageStartIds: ['m9'] });

    expect(rows.at(-1).isFirstInGroup).toBe(expected);
  },
);

it('puts no separator above a day that may begin on an older page', () => {
  const rows = buildRows([buildMessage(9, 'ana')], { nextBefore: 9 });

  expect(describeRows(rows)).toEqual(['m9']);
});

it('groups messages of one sender within five minutes', () => {
  const rows = buildRows([
    buildMessage(1, 'bruno', '2026-03-01T10:00'),
    buildMessage(2, 'bruno', '2026-03-01T10:05'),
    buildMessage(3, 'bruno', '2026-03-01T10:11'),
    buildMessage(4, 'ana', '2026-03-01T10:11'),
  ]);

  expect(rows.slice(1)).toMatchObject([
    { isFirstInGroup: true, isLastInGroup: false },
    { isFirstInGroup: false, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: true },
    { isFirstInGroup: true, isLastInGroup: true },
  ]);
});

describe('the unread divider', () => {
  const unreadRange = { lastReadSequenceNumber: 1, lastSequenceNumber: 9 };

  it("precedes the first unread message of someone else's", () => {
    const rows = buildRows(
      [
        buildMessage(1, 'bruno'),
        buildMessage(2, 'ana'),
        buildMessage(3, 'bruno'),
      ],
      { unreadRange },
    );

    expect(describeRows(rows)).toEqual([
      'day',
      'm1',
      'm2',
      'unread-divider',
      'm3',
    ]);
  });

  it('is absent while that message may be on an older page', () => {
    const rows = buildRows([buildMessage(9, 'bruno')], {
      nextBefore: 9,
      unreadRange,
    });

    expect(describeRows(rows)).toEqual(['m9']);
  });
});

describe('row identity', () => {
  const messages = [5, 6, 7].map((number) => buildMessage(number, 'bruno'));

  function listChangedRows(nextMessages, nextBefore) {
    const stabilize = createListStabilizer(({ key }) => key);
    const before = stabilize(buildRows(messages, { nextBefore: 5 }));
    const after = stabilize(buildRows(nextMessages, { nextBefore }));
    return describeRows(after.filter((row) => !before.includes(row)));
  }

  it('changes only for a new message and the end of its group', () => {
    const changedRows = listChangedRows(
      [...messages, buildMessage(8, 'bruno')],
      5,
    );

    expect(changedRows).toEqual(['m7', 'm8']);
  });

  it('is kept when an older page is prepended', () => {
    const changedRows = listChangedRows(
      [buildMessage(4, 'ana'), ...messages],
      4,
    );

    expect(changedRows).toEqual(['m4']);
  });
});
