import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSession } from '../stores/session';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before the screen is left while `hasUnsavedInput` is true. Signing out leaves without asking. */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isSignedOut = !useSession.getState().userId;
    if (isSignedOut || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
