import { showErrorToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useOpenDirectChat } from '@/hooks/messaging/use-chat-mutations';

/** Opens the direct chat above the current screen, so that Back returns to the store or order. */
export function useMessageUser(userId: string): {
  openChat: () => void;
  isPending: boolean;
} {
  const navigation = useAppNavigation();
  const { mutate, isPending } = useOpenDirectChat();

  return {
    isPending,
    openChat: () =>
      mutate(userId, {
        onSuccess: (conversationId) =>
          navigation.navigate('Conversation', { conversationId }),
        onError: (error) => showErrorToast(error),
      }),
  };
}
