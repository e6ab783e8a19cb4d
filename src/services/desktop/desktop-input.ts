import type { KeyCombination } from '@/platform/desktop-window';
import type { PickedMedia } from '@/platform/media';
import type { Unsubscribe } from '@/utils/emitter';

interface KeyHandler {
  keys: KeyCombination;
  run: () => void;
}

type FileHandler = (media: PickedMedia[]) => void;

/** Gives each input to one handler: of those that accept it, the last to be added. */
export interface DesktopInput {
  addKeyHandler(handler: KeyHandler): Unsubscribe;
  addFileHandler(handler: FileHandler): Unsubscribe;
  /** Returns false if no handler accepts `keys`. */
  dispatchKeys(keys: KeyCombination): boolean;
  getFileHandler(): FileHandler | undefined;
}

function isSameCombination(
  first: KeyCombination,
  second: KeyCombination,
): boolean {
  return (
    first.key === second.key &&
    Boolean(first.hasPrimaryModifier) === Boolean(second.hasPrimaryModifier) &&
    Boolean(first.hasAlt) === Boolean(second.hasAlt) &&
    Boolean(first.hasShift) === Boolean(second.hasShift)
  );
}

function addHandler<Handler>(
  handlers: Set<Handler>,
  handler: Handler,
): Unsubscribe {
  handlers.add(handler);

  return () => void handlers.delete(handler);
}

export function createDesktopInput(): DesktopInput {
  const keyHandlers = new Set<KeyHandler>();
  const fileHandlers = new Set<FileHandler>();

  return {
    addKeyHandler: (handler) => addHandler(keyHandlers, handler),
    addFileHandler: (handler) => addHandler(fileHandlers, handler),
    getFileHandler: () => [...fileHandlers].at(-1),
    dispatchKeys(keys) {
      const handler = [...keyHandlers].findLast((candidate) =>
        isSameCombination(candidate.keys, keys),
      );
      handler?.run();

      return handler !== undefined;
    },
  };
}
