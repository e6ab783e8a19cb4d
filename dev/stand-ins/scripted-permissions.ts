import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@/platform/permissions';

export interface ScriptedPermissions extends Permissions {
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the user's answer to the next prompt. The default is `granted`. */
  setAnswer(name: PermissionName, answer: PermissionStatus): void;
}

interface StringStore {
  get(key: string): string | null | undefined;
  set(key: string, value: string): void;
}

export function createScriptedPermissions(
  store: StringStore,
): ScriptedPermissions {
  function readStatus(key: string): PermissionStatus {
    const value = store.get(key);
    return value === 'granted' || value === 'denied' ? value : 'undetermined';
  }

  return {
    getStatus: async (name) => readStatus(`permission:${name}`),
    async request(name) {
      if (readStatus(`permission:${name}`) === 'undetermined') {
        const isDenied = readStatus(`permission-answer:${name}`) === 'denied';
        store.set(`permission:${name}`, isDenied ? 'denied' : 'granted');
      }
      return readStatus(`permission:${name}`);
    },
    setStatus: (name, status) => store.set(`permission:${name}`, status),
    setAnswer: (name, answer) => store.set(`permission-answer:${name}`, answer),
  };
}
