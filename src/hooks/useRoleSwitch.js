import { HOME_TABS } from '../constants/tabs';
import { useSession } from '../stores/session';
import { useAction } from './useAction';
import { useOpenScreen } from './useOpenScreen';

/** `switchRole(role)` opens that role's tabs, first asking the server for the owner role if needed. */
export function useRoleSwitch() {
  const openScreen = useOpenScreen();
  const { run, isBusy, errorMessage } = useAction('becomeOwner');

  async function switchRole(role) {
    const hasRole = useSession.getState().profile.roles.includes(role);
    if (hasRole || (await run()).ok) openScreen(HOME_TABS[role]);
  }

  return { switchRole, isBusy, errorMessage };
}
