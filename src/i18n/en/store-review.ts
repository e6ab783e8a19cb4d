export const storeReview = {
  empty: 'No store is waiting for a decision.',
  noMatches: 'No store matches this filter.',
  status: {
    pending: 'Pending',
    approved: 'Approved',
    suspended: 'Suspended',
    rejected: 'Rejected',
  },
  reason: 'Reason given',
  taxIdNote:
    'The check digits are valid. Confirm that it belongs to this business.',
  owner: 'Owner',
  ownerVerified: 'Identity verified',
  ownerUnverified: 'Identity not verified',
  logo: 'Logo',
  decisions: {
    approve: {
      label: 'Approve',
      title: 'Approve {{name}}?',
      description: 'The store appears in the directory and can take orders.',
      confirm: 'Approve store',
      done: 'Store approved',
    },
    reject: {
      label: 'Reject…',
      title: 'Reject {{name}}?',
      description: 'The owner sees your reason and can resubmit.',
      confirm: 'Reject store',
      done: 'Store rejected',
    },
    suspend: {
      label: 'Suspend…',
      title: 'Suspend {{name}}?',
      description:
        'The store is hidden at once. Its open orders continue, and the owner sees your reason.',
      confirm: 'Suspend store',
      done: 'Store suspended',
    },
  },
  refund: {
    empty: 'No refund request is waiting for a decision.',
    noAnswer: 'The store did not answer within 3 days.',
    items: 'Items',
    decisions: {
      approve: {
        label: 'Refund…',
        title: 'Refund {{name}}?',
        description:
          '{{amount}} returns to the original payment method. Both sides see your reason.',
        confirm: 'Refund {{amount}}',
        done: 'Refund approved',
      },
      deny: {
        label: 'Deny…',
        title: 'Deny this refund?',
        description:
          '{{storeName}} is paid {{amount}} on schedule. Both sides see your reason.',
        confirm: 'Deny refund',
        done: 'Refund denied',
      },
    },
  },
};
