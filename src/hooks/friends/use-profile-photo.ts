import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';
import type { PickedMedia } from '@/platform/media';
import { currentUserQueryKey } from '@/services/account/current-user';
import { setProfilePhoto } from '@/services/friends/profile-photo';

/** Sets the profile photo, or removes it when given null. */
export function useProfilePhotoMutation(): UseMutationResult<
  void,
  Error,
  PickedMedia | null
> {
  const account = useAccount();

  return useMutation({
    async mutationFn(photo) {
      if (photo) {
        await setProfilePhoto(account, photo);
      } else {
        await account.api.DELETE('/me/photo');
      }
    },
    async onSuccess() {
      // The photo is also on the user's own profile, Moments and comments.
      void account.queryClient.invalidateQueries();
      await account.queryClient.refetchQueries({
        queryKey: currentUserQueryKey,
      });
    },
    onError: (error) => showErrorToast(error),
  });
}
