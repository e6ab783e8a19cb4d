export const account = {
  editProfile: 'Edit profile',
  displayNameHint: 'People see this name in chats and Moments.',
  profileSaved: 'Profile saved.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Ciranda?',
  signOutDescription:
    "You won't get notifications on this phone. Your chats will be here when you sign in again.",
  newDevice: {
    notice: 'New sign-in on {{name}}.',
    review: 'Review',
    title: 'Was this you?',
    description:
      "This device can read your new messages. If it isn't yours, remove it and change your password.",
    acknowledge: 'Yes, it was me',
    remove: 'No, remove it',
    removed: 'Device removed. Change your password next.',
  },
};
