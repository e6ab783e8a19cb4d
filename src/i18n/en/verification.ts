export const verification = {
  title: 'Verify identity',
  privacy:
    'Only our reviewers see these files. We delete them 30 days after the decision.',
  choosePdf: 'Choose a PDF',
  card: {
    none: {
      title: 'Verify identity',
      description: 'Get a badge and send up to R$20,000 a day.',
    },
    pending: {
      title: 'Verification in review',
      description: "We'll let you know as soon as it's done.",
    },
    verified: {
      title: 'Identity verified',
      description: 'You can send up to R$20,000 a day.',
    },
    rejected: {
      title: 'Verification not approved',
      description: 'See why, and when you can try again.',
    },
  },
  intro: {
    title: "Show it's really you",
    description:
      'It takes a selfie, proof of residence, an ID and about 3 minutes.',
    start: 'Start',
  },
  benefits: {
    badge: {
      title: 'A verified badge',
      description: 'People and stores know who you are.',
    },
    sending: {
      title: 'Send up to R$20,000 a day',
      description: 'Instead of R$1,000.',
    },
    receiving: {
      title: 'Receive with no limit',
      description: 'Instead of R$2,000 a month.',
    },
  },
  cameraDenied: {
    title: 'We need your camera',
    description:
      'A live selfie shows that the documents are yours. Only our reviewers can see it. Allow camera access in Settings to continue.',
  },
  steps: {
    selfie: {
      label: 'Selfie',
      name: 'Selfie',
      title: 'Take a live selfie',
      description: "We'll compare it with the photo on your ID.",
      previewTitle: 'Is your face clear?',
      firstTip: 'Your whole face is in the picture',
      secondTip: 'Good light, with no shadows',
      thirdTip: 'No sunglasses, cap or mask',
      add: 'Take selfie',
      replace: 'Retake',
    },
    residence: {
      label: 'Residence',
      name: 'Proof of residence',
      title: 'Add proof of residence',
      description: 'A utility bill or bank statement, as a photo or PDF.',
      previewTitle: 'Is it easy to read?',
      firstTip: 'Shows your name and address',
      secondTip: 'From the last 90 days',
      thirdTip: 'The whole page, with no password',
      add: 'Add document',
      replace: 'Replace',
    },
    id: {
      label: 'ID document',
      name: 'ID document',
      title: 'Add your ID',
      description: 'Your CIN, RG, CNH or passport, as a photo or PDF.',
      previewTitle: 'Is it easy to read?',
      firstTip: 'Shows your photo and full name',
      secondTip: 'All four corners are visible',
      thirdTip: 'No glare or plastic cover',
      add: 'Add document',
      replace: 'Replace',
    },
  },
  submit: {
    title: 'Ready to send',
    description: 'A person on our team will check these. Tap one to change it.',
    photo: 'Photo',
    action: 'Send for review',
    progress: 'Uploading… {{percent}}%',
    progressLabel: 'Upload progress',
    offline: "You're offline. Send these when you're back.",
  },
  pending: {
    title: "We're checking it",
    description:
      "You can keep using Ciranda. We'll let you know as soon as there's a decision.",
    submitted: 'Documents sent',
    status: 'Pending',
  },
  verified: {
    title: "You're verified",
    description: 'Your badge and higher limits are active.',
  },
  rejected: {
    title: "We couldn't verify you",
    description:
      'Your account works as before, and you can send new documents.',
    reason: 'What the reviewer said',
    wait: 'You can try again on {{time}}.',
    resubmit: 'Try again',
  },
};
