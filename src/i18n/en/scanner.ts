export const scanner = {
  deniedTitle: 'Allow the camera to scan',
  unavailableTitle: "The camera didn't start",
  unavailableDescription: 'Close other apps that use the camera and try again.',
  torchOn: 'Turn the light on',
  torchOff: 'Turn the light off',
};
