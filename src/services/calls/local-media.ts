import type { CameraFacing, MediaTrack, MediaTracks } from '@/platform/calls';
import type { Platform } from '@/platform/platform';
import type { CaptureStatus, LocalMediaState } from '@/state/call-store';
import { logError } from '@/utils/log-error';
import { createTaskQueue } from '@/utils/task-queue';

const CAPTURE_DEVICES = ['microphone', 'camera'] as const;

type CaptureDevice = (typeof CAPTURE_DEVICES)[number];

interface Capture {
  status: CaptureStatus;
  track: MediaTrack | null;
}

/** This device's microphone and camera during one call. No operation rejects. */
export interface LocalMedia {
  getState(): LocalMediaState;
  getTracks(): MediaTracks;
  /**
   * Resolves once the permissions are known. The devices open afterwards, while the
   * call is being joined, and count as on until one fails to.
   */
  start(): Promise<void>;
  toggleMicrophone(): Promise<void>;
  toggleCamera(): Promise<void>;
  flipCamera(): Promise<void>;
  /** Also releases a device that is still opening. */
  close(): void;
}

export function createLocalMedia(
  { appState, device, permissions, webRtc }: Platform,
  onChange: () => void,
): LocalMedia {
  const enqueueTask = createTaskQueue();
  const captures: Record<CaptureDevice, Capture> = {
    microphone: { status: 'off', track: null },
    camera: { status: 'off', track: null },
  };
  let facing: CameraFacing = 'user';
  let isCameraSuspended = false;
  let isClosed = false;

  function applyChange(change: () => Promise<void> | void): Promise<void> {
    return enqueueTask(async () => {
      if (!isClosed) {
        await change();
        onChange();
      }
    });
  }

  function reportFailure(name: CaptureDevice, error: unknown): void {
    logError(`Opening the ${name} failed`, error);
    captures[name] = { status: 'unavailable', track: null };
  }

  /** Asks for the permission, and sets the status that the device will have once open. */
  async function prepareDevice(name: CaptureDevice): Promise<void> {
    try {
      const status = await permissions.getStatus(name);
      const answer =
        status === 'undetermined' ? await permissions.request(name) : status;

      captures[name].status = answer === 'granted' ? 'on' : 'denied';
    } catch (error) {
      reportFailure(name, error);
    }
  }

  function closeDevice(name: CaptureDevice): void {
    const { track } = captures[name];
    captures[name] = { status: 'off', track: null };
    if (track) {
      webRtc.closeTrack(track);
    }
  }

  async function openPreparedDevice(name: CaptureDevice): Promise<void> {
    if (captures[name].status !== 'on' || isClosed) {
      return;
    }

    try {
      const track = await (name === 'camera'
        ? webRtc.openCamera(facing)
        : webRtc.openMicrophone());
      captures[name] = { status: 'on', track };
    } catch (error) {
      reportFailure(name, error);
    }

    if (isClosed) {
      closeDevice(name);
    }
  }

  async function openDevice(name: CaptureDevice): Promise<void> {
    await prepareDevice(name);
    await openPreparedDevice(name);
  }

  /** A phone takes the camera from an app in the background; peers would see a frozen picture. */
  async function handleAppStateChange(isForeground: boolean): Promise<void> {
    const { status } = captures.camera;

    if (!isForeground && status === 'on') {
      isCameraSuspended = true;
      closeDevice('camera');
    } else if (isForeground && isCameraSuspended) {
      isCameraSuspended = false;
      await openDevice('camera');
    }
  }

  const unsubscribe = appState.subscribe(() => {
    if (device.type !== 'desktop') {
      // The state is read again, because a permission prompt also leaves the foreground.
      void applyChange(() => handleAppStateChange(appState.isForeground()));
    }
  });

  return {
    getState: () => ({
      microphone: captures.microphone.status,
      camera: captures.camera.status,
      facing,
      videoTrack: captures.camera.track,
    }),

    getTracks: () => ({
      audio: captures.microphone.track,
      video: captures.camera.track,
    }),

    async start() {
      await applyChange(async () => {
        await prepareDevice('microphone');
        if (captures.microphone.status !== 'denied' && !isClosed) {
          await prepareDevice('camera');
        }
      });

      void applyChange(async () => {
        await Promise.all(CAPTURE_DEVICES.map(openPreparedDevice));
      });
    },

    toggleMicrophone: () =>
      applyChange(async () => {
        const { track } = captures.microphone;
        if (!track) {
          return openDevice('microphone');
        }

        // The track stays open, so that unmuting is immediate.
        track.enabled = !track.enabled;
        captures.microphone = { status: track.enabled ? 'on' : 'off', track };
      }),

    toggleCamera: () =>
      applyChange(() =>
        captures.camera.track ? closeDevice('camera') : openDevice('camera'),
      ),

    flipCamera: () =>
      applyChange(async () => {
        if (captures.camera.track) {
          facing = facing === 'user' ? 'environment' : 'user';
          // Most phones cannot hold both cameras open.
          closeDevice('camera');
          await openDevice('camera');
        }
      }),

    close() {
      isClosed = true;
      unsubscribe();
      closeDevice('microphone');
      closeDevice('camera');
    },
  };
}
