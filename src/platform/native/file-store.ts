import { type Directory, File } from 'expo-file-system';

import type { FileStore } from '../media';

const PARTIAL_FILE_SUFFIX = '.partial';

export function createNativeFileStore(directory: Directory): FileStore {
  /** Writes under another name first, so that a crash leaves no truncated file under `name`. */
  async function writeAtomically(
    name: string,
    writeFile: (file: File) => void | Promise<void>,
  ): Promise<File> {
    // The system can delete a cache directory while the app runs.
    directory.create({ idempotent: true, intermediates: true });

    const partialFile = new File(directory, name + PARTIAL_FILE_SUFFIX);
    await writeFile(partialFile);

    const file = new File(directory, name);
    await partialFile.move(file, { overwrite: true });

    return file;
  }

  return {
    async copyFile(name, sourceUri) {
      const file = await writeAtomically(name, (destination) =>
        new File(sourceUri).copy(destination, { overwrite: true }),
      );

      return file.size;
    },

    async writeBytes(name, bytes) {
      await writeAtomically(name, (destination) => {
        destination.create({ overwrite: true });
        destination.write(bytes);
      });
    },

    async readBytes(name) {
      const file = new File(directory, name);

      return file.exists ? file.bytes() : null;
    },

    async getUri(name) {
      const file = new File(directory, name);

      return file.exists ? file.uri : null;
    },

    async listFiles() {
      const entries = directory.exists ? directory.list() : [];

      return entries
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          name: file.name,
          sizeBytes: file.size,
          modifiedAtMs: file.lastModified ?? 0,
        }));
    },

    async deleteFiles(names) {
      for (const name of names) {
        const file = new File(directory, name);
        if (file.exists) {
          file.delete();
        }
      }
    },
  };
}
