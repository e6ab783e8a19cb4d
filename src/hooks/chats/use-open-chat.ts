import { StackActions } from '@react-navigation/native';

import { useAppNavigation } from '@/hooks/app/use-app-navigation';

/** Returns a function that opens a conversation directly above the tabs, so that Back leads to them. */
export function useOpenChat(): (conversationId: string) => void {
  const navigation = useAppNavigation();

  return (conversationId) => {
    // Outside a screen, as for a notification, `navigation` has no `popTo`.
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Chats' }));
    navigation.navigate('Conversation', { conversationId });
  };
}
