export const share = {
  title: 'Share play',
  share: 'Share',
  moreWays: 'More ways to share',
  stillPlay:
    'Nothing moves in this play yet, so it goes out as a still court. Draw a shot or a move to animate it.',
  sheetFailed: "Couldn't open the share sheet. Try again.",
  seconds: {one: '1 second', other: '%{count} seconds'},
  titleCard: {
    caption: '%{sport} · %{format}',
    label: 'Title card: %{texts}',
    editName: 'Edit your name on shares',
  },
  speed: {
    label: 'Speed',
    value: '%{speed}×',
    duration: 'Runs for %{duration}',
    fitted:
      'A GIF or video can last 60 seconds, so this play will run at %{speed}× to fit.',
  },
  gif: {
    label: 'GIF',
    description: 'Loops right in the chat',
    progress: 'Making your GIF…',
    failed: "Couldn't make your GIF",
    ready: 'Your GIF is ready',
  },
  video: {
    label: 'Video',
    description: 'Sharp on any screen',
    progress: 'Making your video…',
    failed: "Couldn't make your video",
    ready: 'Your video is ready',
  },
  narration: {
    label: 'Narrated video',
    description: 'Talk over the play',
    progress: 'Making your video…',
    failed: "Couldn't make your video",
    ready: 'Your narrated video is ready',
    lockedLabel: 'Narrated video, locked, Pro',
    recorded: 'With the voice-over you recorded',
    stale: 'The play changed since you recorded',
    review: 'Listen back or re-record',
  },
  progress: '%{message} %{percent}%',
  failure: {
    diskFull: 'Your device is out of space. Free some up and try again.',
    interrupted: 'It was interrupted. Keep Chalkpoint open until it finishes.',
    unknown: 'Something went wrong. Your play is unchanged.',
  },
  result: {
    preview: 'Preview of %{title}',
    save: 'Save to Photos',
    saved: 'Saved to Photos',
    photosDenied:
      "Chalkpoint isn't allowed to add to Photos. Allow it in your device's Settings, or send it with the share sheet.",
    shareInstead: 'Share instead',
    saveFailed: "Couldn't save to Photos. Try again, or share it instead.",
  },
  link: {
    label: 'Live link',
    description: 'Anyone with the link can watch',
    offline: 'Needs a connection',
    progress: 'Creating your link…',
    failed: "Couldn't create link",
    failedHint: 'Check your connection and try again.',
    ready: 'Your link is ready',
    explanation:
      'Anyone with the link can watch, in any browser, with no app. It shows the play as it is now; later edits need a new link.',
    share: 'Share link',
  },
};
