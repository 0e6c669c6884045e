export const narration = {
  title: 'Narration',
  instructions:
    'Talk while the play runs, and pause it whenever you need more time.',
  record: 'Record',
  reRecord: 'Re-record',
  lastTake: 'Last take',
  accept: 'Accept',
  finish: 'Finish',
  pause: 'Pause',
  resume: 'Resume',
  listen: 'Listen back',
  stopListening: 'Stop',
  getReady: 'Get ready…',
  recording: 'Recording',
  take: 'Your take',
  time: '%{elapsed} / %{total}',
  hints: {
    running: 'Pause the play to talk. Recording carries on.',
    paused: 'The play is paused. Keep talking.',
    noPauseLeft: 'The play needs the rest of the 60 seconds.',
    ended: 'The play has ended. Keep talking, or finish.',
    review: 'Listen back, then accept it.',
  },
  openSettings: 'Open Settings',
  problems: {
    stale:
      'The play changed since you recorded, so your last take may not match it.',
    microphoneDenied:
      'Chalkpoint needs the microphone. Open Settings, turn on Microphone for Chalkpoint, then come back.',
    diskFull: 'Your device is out of space. Free some up and record again.',
    recordingFailed:
      "Couldn't record. End any call or other recording, then try again.",
    playbackFailed: "Couldn't play this take. Try again, or re-record it.",
    leftApp: 'Recording stopped when you left the app.',
    reachedLimit: 'Recording stopped at the 60-second limit.',
  },
  discard: {
    title: 'Discard this take?',
    message: "You haven't accepted it, so it will be deleted.",
    confirm: 'Discard',
    cancel: 'Keep it',
  },
};
