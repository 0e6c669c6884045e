export const settings = {
  title: 'Settings',
  proCard: {
    offer: 'Pay once. No subscription.',
    pending: 'Purchase waiting for approval',
    owned: 'Yours for good.',
    unlock: 'Unlock',
    unlocked: 'Unlocked',
  },
  sections: {board: 'Your board', backup: 'Backup', privacy: 'Privacy'},
  defaultSport: {
    label: 'Default sport',
    description: 'New plays start on this court.',
  },
  shareName: {
    label: 'Name on shares',
    none: 'Not set',
    field: 'Your name',
    placeholder: 'Your name or club',
    description:
      'Shown in place of the Chalkpoint mark on GIFs, videos and live links. Leave it empty to keep the mark.',
    tooLong: 'Use %{maxLength} characters or fewer.',
  },
  darkMode: {label: 'Dark mode'},
  stats: {label: 'Anonymous stats', description: 'No account, no identifier'},
  version: 'Chalkpoint %{version}',
};
