export const tiers = {
  title: 'Your plan',
  currentPlan: 'Current plan',
  names: { free: 'Free', paid: 'Kasrat Pro' },
  lapsedTag: 'Ended',
  freeUsage: '{{used}} of {{limit}} free clients used',
  paidUsage_one: '{{count}} client, with no limit',
  paidUsage_other: '{{count}} clients, with no limit',
  paidUntil: 'Paid until {{date}}',
  readOnlyCount_one: '{{count}} client is read-only',
  readOnlyCount_other: '{{count}} clients are read-only',
  benefits: {
    heading: 'With Kasrat Pro',
    unlimitedTitle: 'As many clients as you like',
    unlimitedMessage: 'Free covers {{limit}} at a time, with every feature.',
    historyTitle: 'Nothing is ever deleted',
    historyMessage:
      'If Pro ends, you keep editing your first {{limit}} clients and can still view the rest. They all keep training.',
  },
  plans: {
    heading: 'Choose how to pay',
    monthly: 'Monthly',
    monthlyDescription: 'Renews every month',
    yearly: 'Yearly',
    yearlyDescription: 'Renews every year',
    storeNote:
      'Your app store shows the price before you confirm. Cancel there any time.',
  },
  upgrade: 'Upgrade to Pro',
  renew: 'Renew Pro',
  restore: 'Restore purchase',
  purchased: 'Kasrat Pro is active',
  nothingToRestore: 'This store account has no Kasrat Pro purchase.',
  unclaimedTitle: 'You’ve already bought Pro',
  unclaimedMessage: 'Restore the purchase to use it on this account.',
  unavailableTitle: 'Purchases aren’t available yet',
  unavailableMessage:
    'Pro can’t be bought in this version of Kasrat. Archive a client to free a slot.',
  prompt: {
    title: 'Upgrade to add more clients',
    message:
      'Your free client slots are all in use. Upgrade, or archive a client to free one. Their history is kept.',
    confirm: 'See plans',
    dismiss: 'Not now',
  },
  lapsed: {
    title: 'Kasrat Pro has ended',
    readOnly_zero: 'Renew to go beyond the free client limit.',
    readOnly_one: '{{count}} client is read-only until you renew.',
    readOnly_other: '{{count}} clients are read-only until you renew.',
  },
  errors: {
    purchases_unavailable: 'Purchases aren’t available yet.',
    receipt_in_use: 'That purchase belongs to another Kasrat account.',
    receipt_invalid: 'The store couldn’t confirm that purchase.',
    store_unreachable:
      'Can’t reach the store. Your purchase is safe: restore it in a moment.',
  },
} as const;
