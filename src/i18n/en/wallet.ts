export const wallet = {
  balance: 'Balance',
  ownBalance: 'Wallet balance',
  hideBalance: 'Hide balance',
  showBalance: 'Show balance',
  hiddenAmount: 'R$ ••••',
  available: '{{amount}} available',
  held: '{{amount}} on its way to your bank',
  dailyRemaining: '{{amount}} left to send today',
  raiseLimit: 'Raise limit',
  verify: 'Verify',
  refusedIncomingPayment:
    'A payment to you was over your monthly limit. Verify your identity to receive more.',
  offline: "You're offline. Reconnect to use your wallet.",
  activity: 'Activity',
  emptyTitle: 'No activity yet',
  emptyDescription: 'Add money to pay friends, split bills and shop.',
  detailTitle: 'Your money, next to your chats',
  detailDescription: 'Choose a transaction to see its receipt.',
  sendMoney: 'Send money',
  tryAgain: 'Try again',
  saved: 'Saved {{amount}}',
  orderNumber: '#{{number}}',
  actions: {
    addMoney: 'Add money',
    transfer: 'Transfer',
    splitBill: 'Split bill',
    receive: 'Receive',
    withdraw: 'Withdraw',
  },
  kind: {
    topup: 'Added money',
    failedTopup: 'Money not added',
    withdrawal: 'Withdrawal',
    transfer: { incoming: 'Transfer received', outgoing: 'Transfer sent' },
    split_payment: { incoming: 'Share received', outgoing: 'Share paid' },
    purchase: 'Purchase',
    refund: 'Refund',
    sale: 'Sale',
  },
  status: {
    pending: 'Pending',
    completed: 'Completed',
    failed: 'Failed',
    reversed: 'Refunded',
  },
  details: {
    from: 'From',
    to: 'To',
    note: 'Note',
    date: 'Date',
    id: 'Transaction ID',
    store: 'Store',
    order: 'Order',
    discount: 'App discount',
  },
  receipt: {
    title: 'Receipt',
    copyId: 'Copy transaction ID',
    idCopied: 'Transaction ID copied',
    openChat: 'Open chat',
    viewSplit: 'View split',
    retried:
      'Your earlier attempt and this one count as one payment. The money moved only once.',
    retriedLater:
      'Nothing was paid just now: your attempt on {{date}} had gone through. To pay a second time, make the payment again.',
    pending: {
      topup:
        "We're waiting for your bank. We'll add the money as soon as it confirms, so don't pay again.",
      withdrawal:
        "We're waiting for your bank. If it refuses, the money returns to your balance.",
      other: "We're waiting for the bank to confirm. This updates by itself.",
    },
    failed: {
      topup:
        'Your bank declined this payment and nothing was charged. Try another card or account.',
      withdrawal:
        'Your bank refused this withdrawal. The money is back in your balance.',
      refund:
        "Your card couldn't take this refund, so the money went to your wallet balance.",
      other: 'The bank declined this payment. No money moved.',
    },
  },
  topup: {
    title: 'Add money',
    method: 'Pay with',
    confirmTitle: 'Add to your wallet?',
    confirmDescription: "We'll charge this amount now.",
    confirm: 'Add {{amount}}',
  },
  withdrawal: {
    title: 'Withdraw',
    method: 'Send to',
    maximum: 'Withdraw the maximum',
    confirmTitle: 'Send to your bank?',
    confirmDescription:
      "It leaves your balance now and counts toward today's limit.",
    confirm: 'Withdraw {{amount}}',
  },
  transfer: {
    chooseTitle: 'Transfer to',
    chooseAnother: 'Choose someone else',
    toMember: 'Or send to one person',
    addNote: 'Add a note',
    confirmTitle: 'Send this transfer?',
    confirmDescription: "It arrives at once and can't be undone.",
    confirm: 'Send {{amount}}',
  },
  recipient: {
    not_found: {
      title: 'No one has that username',
      description: "We couldn't find @{{username}}. Check it and try again.",
    },
    self_transfer: {
      title: "That's you",
      description: "@{{username}} is your own wallet, so you can't pay it.",
    },
    user_blocked: {
      title: 'You blocked this person',
      description: 'Unblock @{{username}} to send them money.',
    },
    user_unavailable: {
      title: "This person isn't available",
      description: "@{{username}} can't receive money from you.",
    },
  },
  refusal: {
    insufficientFunds: 'Insufficient funds. Your balance is {{amount}}.',
    dailyLimit:
      "That's over your daily limit. You can send {{amount}} more today.",
    verifiedDailyLimit:
      "That's over your daily limit. You can send {{amount}} more today, and the rest after midnight, Brasília time.",
    unconfirmed:
      "We couldn't confirm this. It's safe to try again: it will count only once.",
    viewActivity: 'View activity',
  },
  scan: {
    title: 'Scan a QR code',
    hint: 'Point at the code on their Receive screen',
    permission:
      'Ciranda uses the camera to read the code of the person you want to pay.',
    unknownTitle: "That isn't a Ciranda payment code",
    unknownDescription: 'Ask them to open Wallet and tap Receive.',
    again: 'Scan again',
  },
  receive: {
    code: 'QR code to pay @{{username}}',
    description:
      'Anyone on Ciranda can scan this code or search your username to pay you.',
    copy: 'Copy username',
    copied: 'Username copied',
  },
  limits: {
    title: 'Your limits',
    remaining: 'left of {{amount}}',
    daily: 'Daily sending limit',
    dailyDescription:
      'Counts transfers, splits, withdrawals and purchases. Renews at midnight, Brasília time.',
    monthly: 'Monthly receiving limit',
    monthlyDescription:
      "Counts transfers, splits and sales. Money you add and refunds don't count.",
    unverified:
      'Verify your identity to send up to R$20,000 a day and receive without a monthly limit.',
    verified: "You're verified, so you can receive without a monthly limit.",
  },
  card: {
    sent: 'You sent',
    received: '{{name}} sent you',
    sentPreview: 'You sent {{amount}}',
    receivedPreview: 'Sent you {{amount}}',
    money: 'money',
    unloaded: "Details didn't load. Tap to retry.",
  },
};
