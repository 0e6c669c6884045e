export const pro = {
  name: 'Chalkpoint Pro',
  headline: 'Pay once.\nKeep it for good.',
  locked: {
    narration: 'Narrated videos are part of Pro',
    shareName: 'Your name on shares is part of Pro',
    darkMode: 'Dark mode is part of Pro',
  },
  features: {
    narration: {
      title: 'Narrated videos',
      description: 'Talk over a play while it runs',
    },
    shareName: {
      title: 'Your name on shares',
      description: 'In place of the Chalkpoint mark',
    },
    darkMode: {
      title: 'Dark mode',
      description: 'Easy on the eyes the night before',
    },
  },
  unlockForPrice: 'Unlock for %{price}',
  unlockWithoutPrice: 'Unlock Pro',
  restore: 'Restore purchase',
  unlocked: 'Pro is unlocked. Thank you!',
  messages: {
    storeUnreachable:
      "Couldn't reach the store. Check your connection and try again.",
    purchaseFailed:
      "The purchase didn't go through. Check your connection and payment method, then try again.",
    pending:
      'Your purchase is waiting for approval. Pro unlocks by itself once it goes through.',
    notOwned:
      'No Pro purchase was found. Check that this device uses the store account that bought it.',
  },
};
