export const storage = {
  loading: 'Opening Chalkpoint',
  slowLoad: 'This is taking longer than usual. Your plays are safe.',
  loadFailedTitle: "Couldn't open your playbook",
  loadFailedMessage:
    "This device's storage didn't answer. Nothing has been changed or deleted.",
  newerFormatTitle: 'Update Chalkpoint',
  newerFormatMessage:
    'Your plays were saved by a newer version of the app. Update it to open them. Nothing has been changed.',
  writeFailed:
    "Your latest changes aren't saved yet. Check that this device has free space.",
  unreadableRows: {
    one: "1 saved item couldn't be read. Everything else is safe. Restore a backup in Settings to get it back.",
    other:
      "%{count} saved items couldn't be read. Everything else is safe. Restore a backup in Settings to get them back.",
  },
  unreadableOtherRows:
    "Your settings or a voice-over couldn't be read. Your plays and your bag are safe.",
  dismiss: 'Dismiss',
};
