export const legal = {
  privacy: {
    title: 'Privacy',
    sections: {
      stored: {
        heading: 'What stays on your phone',
        text: 'Your missions, minutes, sessions, challenges, settings and the list of blocked apps are stored only on this phone, and in its system backup if you use one. There is no account, no advertising and no analytics.',
      },
      seen: {
        heading: 'What Upfront can see',
        text: 'On iPhone, Screen Time gives Upfront coded tokens instead of app names, and tells it each time you have used a minute. On Android, Upfront checks which app is on screen to show the lock and count minutes. It keeps only the count.',
      },
      sent: {
        heading: 'What is sent',
        text: 'To check for Premium, Upfront sends our server a random code that was made for this installation. When you buy or restore, it also sends the store’s receipt, which we check with Apple or Google. As with any connection, the server sees your IP address.',
      },
      server: {
        heading: 'What our server keeps',
        text: 'Only after you buy or restore: a scrambled form of that code, and the subscription’s store identifier, product, status and dates. We never receive your name or payment details.',
      },
      control: {
        heading: 'Your control',
        text: 'Export history shares a file only with the app that you choose. Reset all data deletes your data from this phone. It keeps the random code and any purchase that still awaits confirmation, so that you don’t lose a subscription.',
      },
    },
  },
  terms: {
    title: 'Terms',
    sections: {
      service: {
        heading: 'What Upfront does',
        text: 'Upfront is a tool for your own habits. It relies on your phone’s system to block apps and count minutes, so a block can be late or can be turned off in your phone’s settings. Don’t rely on it for anyone’s safety.',
      },
      safety: {
        heading: 'Missions and your safety',
        text: 'Missions are suggestions, not medical advice. Choose ones that suit you, watch your surroundings, and stop if you feel pain or dizziness.',
      },
      minutes: {
        heading: 'Minutes',
        text: 'Minutes have no cash value and can’t be bought or transferred. They are stored on your phone, so deleting the app or resetting it removes them.',
      },
      subscription: {
        heading: 'Premium',
        text: 'Premium is charged to your App Store or Google Play account at the price shown, and renews until you cancel there. The store handles refunds. Blocking is always free, and when Premium ends you keep everything that you added.',
      },
      warranty: {
        heading: 'No guarantee',
        text: 'Upfront is provided as it is, as far as the law allows. Nothing here limits your rights as a consumer.',
      },
    },
  },
};
