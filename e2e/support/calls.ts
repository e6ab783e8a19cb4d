import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  getSeedPhotoPath,
  type SeedPhotoName,
} from '../../dev/seed/seed-photos';
import { pressButton } from './auth';

export const EIGHT_LOGIN_IDS = [
  'ana',
  'bruno',
  'carla',
  'diego',
  'marina',
  'lucia',
  'rafael',
  'joana',
] as const;

interface CaptureOptions {
  /** Replaces the app's camera constraints. The default is light enough for two cores. */
  video?: MediaTrackConstraints | null;
  hasMicrophone?: boolean;
}

interface ConnectionStats {
  decodedFrameCount: number;
  audioEnergy: number;
  maxBitrate: number;
  iceUsernameFragment: string;
}

/** Records the page's peer connections and captured tracks. Call it before a call starts. */
export async function instrumentCalls(
  page: Page,
  {
    video = { width: 160, height: 120, frameRate: 10 },
    hasMicrophone = true,
  }: CaptureOptions = {},
): Promise<void> {
  await page.evaluate(
    (options) => {
      const { mediaDevices } = navigator;
      const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
      window.callConnections = [];
      window.capturedTracks = [];

      window.RTCPeerConnection = class extends RTCPeerConnection {
        constructor(configuration) {
          super(configuration);
          window.callConnections.push(this);
        }
      };

      mediaDevices.getUserMedia = async (constraints) => {
        if (constraints.audio && !options.hasMicrophone) {
          throw new DOMException('No microphone', 'NotFoundError');
        }

        const stream = await getUserMedia({
          audio: constraints.audio,
          video: constraints.video && (options.video ?? constraints.video),
        });
        window.capturedTracks.push(...stream.getTracks());
        return stream;
      };
    },
    { video, hasMicrophone },
  );
}

/** Makes the camera show a seed photo and the microphone send silence, or a tone. */
export async function replaceCapture(
  page: Page,
  photoName: SeedPhotoName,
  isSpeaking = false,
): Promise<void> {
  const photo = await readFile(getSeedPhotoPath(photoName), 'base64');

  await page.evaluate(
    async (options) => {
      const image = new Image();
      image.src = `data:image/jpeg;base64,${options.photo}`;
      await image.decode();

      function createVideoStream() {
        const { width, height } = image;
        const canvas = document.createElement('canvas');
        Object.assign(canvas, { width, height });
        setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0), 1000);
        const stream = canvas.captureStream();
        // Keeps the resolution while the bandwidth estimate is still low.
        stream.getTracks()[0].contentHint = 'detail';
        return stream;
      }

      function createAudioStream() {
        const context = new AudioContext();
        const destination = context.createMediaStreamDestination();
        if (options.isSpeaking) {
          const oscillator = context.createOscillator();
          oscillator.connect(destination);
          oscillator.start();
        }
        return destination.stream;
      }

      navigator.mediaDevices.getUserMedia = async ({ video }) =>
        video ? createVideoStream() : createAudioStream();
    },
    { photo, isSpeaking },
  );
}

/** Reads `getStats()` of each open peer connection of an instrumented page. */
export function readConnectionStats(page: Page): Promise<ConnectionStats[]> {
  return page.evaluate(() => {
    async function readStats(connection) {
      const reports = [...(await connection.getStats()).values()];
      const findInbound = (kind) =>
        reports.find(
          (stats) => stats.type === 'inbound-rtp' && stats.kind === kind,
        );

      return {
        decodedFrameCount: findInbound('video')?.framesDecoded ?? 0,
        audioEnergy: findInbound('audio')?.totalAudioEnergy ?? 0,
        maxBitrate: connection
          .getSenders()
          .flatMap((sender) => sender.getParameters().encodings)
          .reduce((sum, { maxBitrate }) => sum + (maxBitrate ?? Infinity), 0),
        iceUsernameFragment:
          connection.currentLocalDescription?.sdp.match(/ice-ufrag:(\S+)/)[1],
      };
    }

    return Promise.all(
      window.callConnections
        .filter(({ signalingState }) => signalingState !== 'closed')
        .map(readStats),
    );
  });
}

/** Waits until `peerCount` connections have each received `kind` since this call. */
export async function expectIncomingMedia(
  page: Page,
  kind: 'decodedFrameCount' | 'audioEnergy',
  peerCount: number,
): Promise<void> {
  const earlierStats = await readConnectionStats(page);

  await expect
    .poll(
      async () =>
        (await readConnectionStats(page)).filter(
          (stats, index) => stats[kind] > (earlierStats[index]?.[kind] ?? 0),
        ).length,
      { message: `connections with a rising ${kind}`, timeout: 60_000 },
    )
    .toBe(peerCount);
}

/** Tells the app that its first connection failed. A test cannot interrupt loopback itself. */
export async function reportConnectionFailure(page: Page): Promise<void> {
  await page.evaluate(() => {
    const [connection] = window.callConnections;
    Object.defineProperty(connection, 'connectionState', { value: 'failed' });
    connection.dispatchEvent(new Event('connectionstatechange'));
  });
}

/** Returns the kinds of the microphone and camera tracks that are still open. */
export function listOpenTracks(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.capturedTracks
      .filter(({ readyState }) => readyState === 'live')
      .map(({ kind }) => kind),
  );
}

export function getTiles(page: Page): Locator {
  return page.getByRole('dialog').getByRole('img');
}

export async function acceptCall(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('calls.incoming.accept'));
}

export async function toggleControl(page: Page, name: string): Promise<void> {
  await page.getByRole('switch', { name }).click();
}
