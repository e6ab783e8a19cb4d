import type { Unsubscribe } from '@/utils/emitter';

import type { KeyCombination, ReceivedFiles } from '../desktop-window';
import type { PickedMedia } from '../media';

/** Listens in the capture phase, because text inputs stop the propagation of their events. */
function addListener<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void,
): Unsubscribe {
  window.addEventListener(name, listener, true);

  return () => window.removeEventListener(name, listener, true);
}

function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function isDialogOpen(): boolean {
  return document.querySelector('[aria-modal="true"]') !== null;
}

function hasFiles(transfer: DataTransfer | null): transfer is DataTransfer {
  return transfer?.types.includes('Files') ?? false;
}

function toReceivedFiles(files: File[]): ReceivedFiles {
  const media = files
    .filter((file) => /^(image|video)\//.test(file.type))
    .map((file): PickedMedia => ({
      uri: URL.createObjectURL(file),
      type: file.type.startsWith('video/') ? 'video' : 'photo',
    }));

  return { media, unsupportedCount: files.length - media.length };
}

export function onKeyDown(
  isMacOs: boolean,
  listener: (keys: KeyCombination) => boolean,
): Unsubscribe {
  return addListener('keydown', (event) => {
    // Autofill dispatches a keydown event that has no key.
    if (!event.key || event.isComposing || isDialogOpen()) {
      return;
    }

    const isHandled = listener({
      key: event.key.toLowerCase(),
      hasPrimaryModifier: isMacOs ? event.metaKey : event.ctrlKey,
      hasAlt: event.altKey,
      hasShift: event.shiftKey,
    });
    if (isHandled) {
      event.preventDefault();
    }
  });
}

export function onFiles(listener: (files: ReceivedFiles) => void): Unsubscribe {
  function receiveFiles(event: Event, transfer: DataTransfer): void {
    // The browser would otherwise replace the app with a dropped file.
    event.preventDefault();

    if (!isDialogOpen()) {
      listener(toReceivedFiles([...transfer.files]));
    }
  }

  return combineSubscriptions([
    addListener('dragover', (event) => {
      if (hasFiles(event.dataTransfer)) {
        event.preventDefault();
      }
    }),
    addListener('drop', (event) => {
      if (hasFiles(event.dataTransfer)) {
        receiveFiles(event, event.dataTransfer);
      }
    }),
    addListener('paste', (event) => {
      const transfer = event.clipboardData;
      // Office programs copy formatted text together with a picture of it.
      if (hasFiles(transfer) && !transfer.types.includes('text/rtf')) {
        receiveFiles(event, transfer);
      }
    }),
  ]);
}

export function onFileDragChange(
  listener: (isDragging: boolean) => void,
): Unsubscribe {
  // The pointer enters the next element before it leaves the previous one.
  let enteredElement: EventTarget | null = null;

  return combineSubscriptions([
    addListener('dragenter', (event) => {
      enteredElement = event.target;
      listener(hasFiles(event.dataTransfer) && !isDialogOpen());
    }),
    addListener('dragleave', (event) => {
      if (event.target === enteredElement) {
        listener(false);
      }
    }),
    addListener('drop', () => listener(false)),
  ]);
}
