export const premium = {
  name: 'Upfront Premium',
  headline: 'More ways\nto earn it',
  reasons: {
    missionLimit: 'You’ve used your {{limit}} free custom missions.',
    template: 'This pack is part of Premium.',
    challenge: 'This challenge is part of Premium.',
    settings: 'Blocking is always free. Premium adds variety.',
  },
  benefits: {
    missions: 'Unlimited custom missions',
    templates: 'Every template pack',
    challenges: 'Every challenge',
  },
  plans: 'Plans',
  loadingPlans: 'Loading plans',
  periods: { year: 'Yearly', month: 'Monthly' },
  price: { year: '{{price}} / year', month: '{{price}} / month' },
  buy: 'Buy',
  restore: 'Restore',
  renewal: 'Renews automatically until you cancel in the store.',
  notices: {
    failed: {
      title: 'The purchase didn’t go through',
      message: 'You are still on the free plan. Please try again.',
    },
    unavailable: {
      title: 'Purchases aren’t available',
      message:
        'The store can’t be used here right now. Blocking and everything on the free plan keep working.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Connect to buy or restore. Everything else works without a connection.',
    },
    plansFailed: {
      title: 'The plans didn’t load',
      message: 'The store didn’t answer. Please try again.',
    },
    restoreFailed: {
      title: 'Restore didn’t work',
      message: 'The store didn’t answer. Please try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active subscription.',
    },
    unconfirmed: {
      title: 'Your purchase is safe',
      message:
        'We couldn’t confirm it yet. Upfront keeps trying, and Premium starts as soon as it can.',
    },
    rejected: {
      title: 'The purchase couldn’t be verified',
      message:
        'You are still on the free plan. If you were charged, try Restore later or ask the store for a refund.',
    },
  },
  successTitle: 'Welcome to Premium',
  successMessage: 'Every pack and challenge is yours, with unlimited custom missions.',
  continue: 'Continue',
  restored: 'Subscription restored',
  freePlan: 'Free plan',
  customMissions: '{{used}} of {{limit}} custom missions',
  awaitingConfirmation: 'Premium starts once we can confirm it online',
  check: 'Check',
  upgrade: 'Upgrade',
  activePlan: 'Premium',
  activeUntil: 'Active until {{date}}',
  subscription: 'Subscription',
  manage: 'Manage subscription',
  restorePurchases: 'Restore purchases',
};
