export const webBoard = {
  introTitle: 'Draw it here.\nTake it on court.',
  introMessage: 'Sketch a play, watch it run, then send it to your phone.',
  drafts: {
    title: 'Drafts in this browser',
    deleteLabel: 'Delete %{title}',
    writeFailed:
      "This browser isn't saving your draft. Send it to your board before you leave.",
    unreadable: {
      one: "1 draft couldn't be read. It hasn't been changed.",
      other: "%{count} drafts couldn't be read. They haven't been changed.",
    },
  },
  copy: {
    loading: 'Opening a copy…',
    notFoundTitle: 'This link is no longer available',
    notFoundMessage:
      'Check that you have the whole link, or ask for a new one.',
    failedTitle: "Couldn't open this play",
    failedMessage: 'Check your connection and try again.',
    drawYourOwn: 'Draw your own play',
  },
  send: {
    title: 'Send to my board',
    creating: 'Creating link…',
    scan: "Scan this with your phone's camera to open the play in Chalkpoint.",
    scanOrOpen:
      'Open the play in Chalkpoint on this phone, or scan the code with another.',
    qrCode: 'QR code for the link',
    visibility: 'Anyone with the link can watch this play.',
    copyLink: 'Copy link',
    copied: 'Link copied',
    copyFailed: "Couldn't copy. Select the link and copy it.",
    openInApp: 'Open in app',
    failed: "Couldn't create link",
    offline: 'Needs a connection',
  },
};
