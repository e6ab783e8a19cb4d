import type { AccountContext } from '@/services/account/account-context';
import type { MediaService } from '@/services/media/media-service';
import type { MessagingStore } from '@/state/messaging-store';
import type { SendQueueStore } from '@/state/send-queue-store';

/** What each part of messaging is built from. */
export interface MessagingContext extends AccountContext {
  media: MediaService;
  store: MessagingStore;
  queueStore: SendQueueStore;
}
