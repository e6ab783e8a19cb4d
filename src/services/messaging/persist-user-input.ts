import type { StoreApi } from 'zustand/vanilla';

import type { MessagingContext } from './messaging-context';
import { persistOnChange } from './persist-on-change';

interface UserInput<State> {
  store: StoreApi<State>;
  storageKey: string;
  delayMs: number;
  selectValue(state: State): unknown;
}

/** Saves a value that the server has no copy of, and lists a failure in `unsavedKeys`. */
export function persistUserInput<State>(
  context: MessagingContext,
  { store, storageKey, delayMs, selectValue }: UserInput<State>,
): void {
  // An unchanged result must not update the store, since that schedules another save.
  function setUnsaved(isUnsaved: boolean): void {
    const { unsavedKeys } = context.store.getState();
    if (unsavedKeys.includes(storageKey) !== isUnsaved) {
      context.store.setState({
        unsavedKeys: isUnsaved
          ? [...unsavedKeys, storageKey]
          : unsavedKeys.filter((key) => key !== storageKey),
      });
    }
  }

  async function save(state: State, savedState: State): Promise<void> {
    if (selectValue(state) === selectValue(savedState)) {
      return;
    }

    try {
      await context.storage.set(storageKey, selectValue(state));
      setUnsaved(false);
    } catch (error) {
      setUnsaved(true);
      throw error;
    }
  }

  persistOnChange(context, { store, delayMs, save });
}
