export const onboarding = {
  skip: 'Skip',
  next: 'Next',
  continue: 'Continue',
  position: 'Step {{current}} of {{total}}',
  cards: {
    lock: {
      title: 'Lock the apps that eat your day',
      message: 'Pick them once. They stay closed until you have earned the time.',
    },
    earn: {
      title: 'Effort first',
      message: 'Move, breathe or stretch for a minute or two. Every mission pays you in minutes.',
    },
    spend: {
      title: 'Minutes after',
      message: 'Spend them when you like. At zero, the lock comes back by itself.',
    },
  },
  promptReason: {
    screenTime:
      'Next, your iPhone asks for Screen Time access. Upfront needs it to lock your apps.',
    usageAccess: 'Next, Upfront asks for two permissions that it needs to lock your apps.',
  },
  continueWithoutBlocking: 'Continue without blocking',
  templatesTitle: 'Start with a template',
  templatesMessage: 'Add a ready-made pack and earn your first minutes in about a minute.',
};
