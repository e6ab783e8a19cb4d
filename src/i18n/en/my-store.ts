export const myStore = {
  title: 'My store',
  viewStore: 'Shows your store as customers see it',
  discount_zero: 'No discount',
  discount_one: '{{count}}% discount',
  discount_other: '{{count}}% discount',
  status: {
    pending: 'In review',
    approved: 'Approved',
    rejected: 'Not approved',
    suspended: 'Suspended',
  },
  suspended:
    'Your store is hidden from customers, but you can still finish its open orders. Reason: {{reason}}',
  registration: {
    none: {
      title: 'Sell on Ciranda',
      description:
        'Offer products and services to people who are already here.',
      action: 'Register your store',
    },
    pending: {
      title: "We're reviewing your store",
      description:
        "It stays hidden until it's approved. We'll notify you as soon as there's an answer.",
      action: 'Edit details',
    },
    rejected: {
      title: "Your store wasn't approved",
      description: 'Fix what the reviewer pointed out and send it again.',
      action: 'Fix and resubmit',
    },
  },
  benefits: {
    catalog: {
      title: 'Your own catalog',
      description: 'Photos, prices and stock in one place.',
    },
    discount: {
      title: 'Your own discount',
      description: 'Stand out with up to 50% off in the app.',
    },
    payment: {
      title: 'Paid before you ship',
      description: 'We hold the money and release it 7 days after delivery.',
    },
  },
  register: {
    title: 'Register your store',
    submit: 'Send for review',
    submitted: 'Sent for review',
  },
  fields: {
    name: 'Business name',
    taxId: 'CNPJ or CPF',
    taxIdHint: 'Customers see your CNPJ, or part of your CPF.',
    category: 'Category',
    addLogo: 'Add logo',
    changeLogo: 'Change logo',
  },
  settings: {
    title: 'Store settings',
    discount: 'Discount in the app',
    discountHint: 'From 0 to {{maxPercent}}%, off every new order.',
    saved: 'Store updated',
  },
  sales: { heldCents: 'Held for you', paidThisMonthCents: 'Paid this month' },
  filters: {
    to_ship: 'To ship',
    refund_requested: 'Refunds',
    shipped: 'Shipped',
    done: 'Done',
  },
  orders: {
    title: 'Orders',
    emptyTitle: 'No orders yet',
    noMatches: 'No orders here',
    emptyDescription: 'New orders appear the moment they are paid.',
  },
  products: {
    title: 'Products',
    emptyTitle: 'Add your first product',
    emptyDescription: 'A good photo and a clear name are all it takes.',
  },
  product: {
    add: 'Add product',
    newTitle: 'New product',
    editTitle: 'Edit product',
    saved: 'Product saved',
    hidden: 'Hidden',
    addPhotos: 'Add photos',
    photosHint:
      'Up to {{maxCount}} photos. Tap one to remove it or make it the cover.',
    photoMenu: 'Photo',
    cover: 'Cover',
    makeCover: 'Use as cover',
    title: 'Name',
    price: 'Price',
    stock: 'Stock',
    description: 'Description (optional)',
    isActive: {
      title: 'For sale',
      description: 'Turn off to hide it from customers.',
    },
    isService: {
      title: "It's a service",
      description: "Customers won't be asked for an address.",
    },
  },
};
