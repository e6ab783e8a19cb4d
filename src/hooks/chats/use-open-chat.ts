import { useAppNavigation } from '@/hooks/app/use-app-navigation';

/** Returns a function that opens a conversation directly above the tabs, so that Back leads to them. */
export function useOpenChat(): (conversationId: string) => void {
  const navigation = useAppNavigation();

  return (conversationId) => {
    navigation.popTo('Tabs', { screen: 'Chats' });
    navigation.navigate('Conversation', { conversationId });
  };
}
