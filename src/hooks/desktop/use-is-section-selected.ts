import { useNavigationState, useRoute } from '@react-navigation/native';

/** Whether a list pane is in view. Unlike `useIsFocused`, it stays true while a detail is open. */
export function useIsSectionSelected(): boolean {
  const { key } = useRoute();

  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}
