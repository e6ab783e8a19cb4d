import type { Permissions, PermissionStatus } from '../permissions';

const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'denied',
};

/** A browser prompts for a capture device only when a stream is opened. */
async function requestCapture(
  constraints: MediaStreamConstraints,
): Promise<PermissionStatus> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return 'denied';
    }
    throw error;
  }
}

export const webPermissions: Permissions = {
  async getStatus(name) {
    if (name === 'contacts') {
      return 'denied';
    }
    const { state } = await navigator.permissions.query({ name });
    return STATUS_BY_STATE[state];
  },
  async request(name) {
    switch (name) {
      case 'camera':
        return requestCapture({ video: true });
      case 'microphone':
        return requestCapture({ audio: true });
      case 'notifications': {
        const permission = await Notification.requestPermission();
        return permission === 'granted' ? 'granted' : 'denied';
      }
      case 'contacts':
        return 'denied';
    }
  },
};
