export const privacy = {
  title: 'Privacy',
  lastSeen: {
    title: 'Who can see my last seen',
    description: "This also controls who sees when you're online.",
  },
  phone: {
    title: 'Who can find me by phone',
    description:
      'Applies to people who have your number in their contacts. Anyone can find you by username.',
  },
  options: {
    everyone: 'Everyone',
    friends: 'Friends',
    nobody: 'Nobody',
  },
};
