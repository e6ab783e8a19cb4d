import { useSendQueueState } from './use-messaging';

/** Returns the uploaded fraction from 0 to 1, or null while nothing of the message is uploading. */
export function useUploadProgress(messageId: string): number | null {
  return useSendQueueState(
    ({ uploadProgress }) => uploadProgress[messageId] ?? null,
  );
}
