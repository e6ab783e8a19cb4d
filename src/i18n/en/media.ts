export const media = {
  type: { photo: 'Photo', video: 'Video', gif: 'GIF' },
  itemLabel: '{{typeName}} {{position}} of {{itemCount}}',
  picker: {
    addMedia: 'Add photos or videos',
    addPhoto: 'Add a photo',
    library: 'Choose from library',
    files: 'Choose from this computer',
    takePhoto: 'Take a photo',
    recordVideo: 'Record a video',
    failed: "That selection couldn't be opened. Choose a photo, video or GIF.",
    limit_one: 'There was room for only one, so the first was added.',
    limit_other:
      'There was room for only {{count}}, so the rest were left out.',
  },
  cameraDenied: {
    title: 'Allow the camera',
    description:
      'Ciranda uses the camera only when you take a photo or record a video. Turn it on in Settings, or choose from your library.',
  },
  viewer: {
    position: '{{position}} of {{itemCount}}',
    previous: 'Previous',
    next: 'Next',
    play: 'Play',
    pause: 'Pause',
    mute: 'Turn sound off',
    unmute: 'Turn sound on',
    playbackPosition: 'Playback position',
    downloadFailed: 'Only the preview loaded.',
    offline: "You're offline. This is a preview until you reconnect.",
    playbackFailed: "This video can't be played on this device.",
  },
};
