export const account = {
  editProfile: 'Edit profile',
  displayNameHint: 'People see this name in chats and Moments.',
  profileSaved: 'Profile saved.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Ciranda?',
  signOutDescription:
    "You won't get notifications on this phone. Your chats will be here when you sign in again.",
  title: 'Account',
  signInDetails: 'Sign-in',
  about: 'Help and legal',
  legalNotice: 'By continuing, you accept the Terms and the Privacy Policy.',
  links: {
    termsUrl: 'Terms',
    privacyPolicyUrl: 'Privacy Policy',
    supportUrl: 'Support',
  },
  changePassword: {
    title: 'Change password',
    description:
      "You'll stay signed in here. Your other phones and computers will be signed out.",
    currentPassword: 'Current password',
    submit: 'Save password',
    saved: 'Password changed.',
  },
  deletion: {
    title: 'Delete account',
    description:
      "This can't be undone, and nobody can use your username again. Your wallet must be empty first.",
    deletedTitle: 'What we delete',
    deleted: {
      profile: 'Your profile, friends and documents',
      moments: 'Your Moments, likes and comments',
      messages: 'The messages and media you sent, for everyone',
      devices: 'Your devices and payment methods',
    },
    keptTitle: 'What we keep',
    kept: {
      payments:
        'Payments and orders with their notes, and any store you had, without your profile',
      reports: 'Reports that involve you, until 180 days after their review',
    },
    start: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmDescription: "Enter your password to confirm it's you.",
    confirm: 'Delete forever',
    done: 'Your account was deleted.',
    refusals: {
      balance_remaining: {
        message: 'You still have {{amount}}. Withdraw or send it first.',
        action: 'Withdraw',
      },
      transaction_pending: {
        message: 'A payment is still processing. Try again when it finishes.',
        action: 'Wallet',
      },
      order_unsettled: {
        message:
          "An order isn't settled yet. Cancel it, or wait until the store is paid.",
        action: 'Orders',
      },
    },
  },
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
