export const calls = {
  start: 'Start video call',
  join: 'Join',
  returnToCall: 'Return to call',
  callAgain: 'Call again',
  rejoin: 'Rejoin',
  incoming: {
    direct: 'Incoming video call',
    group: '{{name}} is calling',
    accept: 'Accept',
    decline: 'Decline',
  },
  status: {
    connecting: 'Connecting…',
    reconnecting: 'Reconnecting…',
    ringing: 'Ringing…',
    alone: 'Only you are in the call',
    aloneDetail: 'The call ends in a minute if nobody joins.',
    occupancy: '{{count}} of {{limit}}',
  },
  controls: {
    mute: 'Mute',
    camera: 'Camera',
    flip: 'Flip',
    speaker: 'Speaker',
    leave: 'Leave',
    minimize: 'Minimize call',
    participants: 'People in the call',
  },
  participant: {
    muted: 'Muted',
    cameraOff: 'Camera off',
    speaking: 'Speaking',
  },
  capture: {
    cameraDenied: 'Camera access is off, so others can only hear you.',
    cameraDeniedInBrowser:
      'Others can only hear you. Allow the camera in the address bar, then turn it on.',
    cameraUnavailable: 'No camera is available. Another app may be using it.',
    microphoneUnavailable:
      'No microphone is available, so others can’t hear you.',
    microphoneDeniedTitle: 'Allow the microphone to call',
    microphoneDeniedDescription:
      'Ciranda needs the microphone so that others can hear you. It’s only on during the call.',
  },
  ending: {
    missed: {
      title: 'No answer',
      description: 'They’ll see that you called.',
    },
    declined: {
      title: 'Call declined',
      description: 'Send a message, or try again later.',
    },
    busy: {
      title: 'Busy on another call',
      description: 'They’ll see that you called.',
    },
    full: {
      title: 'Call is full',
      description:
        'Up to {{limit}} people can be in a call. You can join when someone leaves.',
    },
    moved: {
      title: 'Call moved',
      description: 'You joined this call on another device.',
    },
    dropped: {
      title: 'Call disconnected',
      description: 'You’re no longer in the call.',
    },
    failed: { title: 'Couldn’t connect the call' },
  },
  joinBar: {
    title: 'Call in progress',
    otherDevice: 'On your other device',
  },
  entry: {
    videoCall: 'Video call',
    missedCall: 'Missed video call',
    inProgress: 'In progress',
    missed: 'No answer',
    declined: 'Declined',
    busy: 'Busy',
    callBack: 'Call back',
    outgoing: 'Outgoing',
    incoming: 'Incoming',
  },
  list: {
    emptyTitle: 'No calls yet',
    emptyDescription: 'Start a video call from any chat, with up to 8 people.',
    openChats: 'Go to Chats',
    placeholderTitle: 'Your calls',
    placeholderDescription:
      'Choose a call to open its chat. Calls are end-to-end encrypted.',
    callUser: 'Call {{name}}',
  },
};
