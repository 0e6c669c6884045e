export const backup = {
  provider: {icloud: 'iCloud backup', android: 'Android backup'},
  backUpNow: 'Back up now',
  status: {
    never: 'No backup yet',
    running: 'Backing up…',
  },
  time: {
    today: 'Today, %{time}',
    yesterday: 'Yesterday, %{time}',
    earlier: '%{date}, %{time}',
  },
  androidUploadNote:
    "Saved on this device. Android uploads it about once a day when Backup is on in the system's settings.",
  saved: 'Backup saved',
  notSaved: "Couldn't back up",
  empty: 'Nothing to back up yet. Add a play or a frame first.',
  problems: {
    signedOut:
      'Backup is unavailable. Sign in to iCloud and turn on iCloud Drive for Chalkpoint. Your plays are safe on this device.',
    full: 'Backup is unavailable because your iCloud storage is full. Free some space, or export a backup file. Your plays are safe on this device.',
    overQuota:
      "Your backups are over Android's 25 MB limit, so Android won't upload them. Export a backup file to keep a copy off this device.",
    diskFull:
      "There isn't enough free space on this device to write a backup. Free some and try again.",
    failed:
      "The last backup didn't finish. Your plays are safe on this device. Try again.",
  },
  export: {
    label: 'Export backup file',
    shareTitle: 'Chalkpoint backup',
    failed: "Couldn't export the backup file. Try again.",
  },
  playCount: {one: '1 play', other: '%{count} plays'},
  frameCount: {one: '1 frame', other: '%{count} frames'},
  restore: {
    title: 'Restore',
    loading: 'Looking for backups',
    intro:
      'Restoring adds to what you have now. You see what will change before it does.',
    thisDevice: 'This device',
    otherDevice: 'Another device',
    emptyTitle: 'No backups yet',
    emptyMessage:
      'Chalkpoint backs up by itself after you change a play or your bag. If you have a backup file, import it.',
    importFile: 'Import a file',
    failedTitle: "Couldn't list your backups",
    failedMessage:
      'Your backups have not been touched. Check your connection and try again.',
    signedOutTitle: 'Sign in to iCloud',
    signedOutMessage:
      'Your backups are kept in iCloud. Sign in, turn on iCloud Drive for Chalkpoint, then try again.',
  },
  offer: {
    title: 'Restore your backup?',
    message: 'Welcome back. You can also restore it later from Settings.',
    decline: 'Not now',
  },
  import: {
    label: 'Import',
    pickerFailed: "Couldn't open your files. Try again.",
    copyTitleSuffix: ' (imported)',
    reading: 'Reading the backup',
    importing: 'Importing',
    keepOpen: 'Keep Chalkpoint open until this finishes.',
    playsQuestion: {one: 'Import 1 play?', other: 'Import %{count} plays?'},
    framesQuestion: {one: 'Import 1 frame?', other: 'Import %{count} frames?'},
    preview: {
      new: {one: '1 new play', other: '%{count} new plays'},
      newer: '%{count} newer than yours',
      duplicate: '%{count} already in your playbook',
      older: '%{count} older than yours, skipped',
      unreadable: {
        one: "1 item can't be read",
        other: "%{count} items can't be read",
      },
    },
    invalidRecord: '“%{label}” has a missing or invalid “%{field}”',
    keepBoth: 'Keep both',
    keepBothOn: {
      one: 'Adds 1 play as a copy',
      other: 'Adds %{count} plays as copies',
    },
    keepBothOff: 'Replaces %{count} of your plays',
    includeFrames: {one: 'Include 1 frame', other: 'Include %{count} frames'},
    includeFramesDescription: 'With their restrings',
    done: {
      title: 'Import complete',
      unchangedTitle: 'Nothing new to import',
      plays: 'Plays',
      frames: 'Frames',
      added: 'added',
      updated: 'updated',
      skipped: 'skipped',
      summary:
        '%{title}: %{added} added, %{updated} updated, %{skipped} skipped',
      unreadable: {
        one: "1 item couldn't be read",
        other: "%{count} items couldn't be read",
      },
    },
    link: {
      opening: 'Opening the link',
      sharedBy: 'Shared by %{name}',
      copyNote:
        'You have a different version of this play. It stays as it is, and this one is added as a copy.',
      alreadyImported: 'This play is already in your playbook',
    },
    failures: {
      unreadableFile: {
        title: "This file couldn't be read",
        message:
          "It isn't a Chalkpoint backup, or it was damaged on the way. Nothing was changed.",
      },
      wrongEncoding: {
        title: "This file couldn't be read",
        message:
          'It was saved in a text encoding other than UTF-8. Use the original backup file. Nothing was changed.',
      },
      fileTooLarge: {
        title: "This file couldn't be read",
        message:
          "It's over 100 MB, and no Chalkpoint backup is that large. Nothing was changed.",
      },
      emptyFile: {
        title: 'This backup is empty',
        message: 'It holds no plays and no frames. Nothing was changed.',
      },
      newerVersion: {
        title: 'Update Chalkpoint',
        message:
          'This was made with a newer version. Update the app, then open it again. Nothing was changed.',
      },
      downloadFailed: {
        title: "Couldn't load this backup",
        message: 'Check your connection and try again. Nothing was changed.',
      },
      storageFailed: {
        title: "The import didn't finish",
        message:
          'Check that this device has free space, then retry to complete it. Nothing you had is lost.',
      },
      linkNotFound: {
        title: 'This link is no longer available',
        message: 'Ask the sender to share the play again.',
      },
      linkUnreachable: {
        title: "Couldn't open this link",
        message: "The server didn't answer. Try again in a moment.",
      },
      offline: {
        title: 'Needs a connection',
        message: "You're offline. Connect, then retry to open this link.",
      },
      unreadableLink: {
        title: "This play couldn't be read",
        message: 'Ask the sender to share it again. Nothing was changed.',
      },
    },
  },
};
