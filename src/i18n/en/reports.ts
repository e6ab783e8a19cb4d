export const reports = {
  action: 'Report',
  titles: {
    user: 'Report this person',
    moment: 'Report this Moment',
    comment: 'Report this comment',
    message: 'Report this message',
  },
  description: "What's wrong? They won't know who reported it.",
  reasons: {
    spam: 'Spam',
    scam: 'Scam or fraud',
    harassment: 'Harassment or hate',
    inappropriate: 'Nudity or violence',
    impersonation: 'Fake account',
    other: 'Something else',
  },
  includeText: 'Send the message text',
  includeTextHint:
    'Reviewers can read only this text. The rest of the chat stays encrypted.',
  details: 'Details (optional)',
  send: 'Send report',
  sent: "Thanks. We'll look into it.",
};
