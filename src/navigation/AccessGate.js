// Stands in for a screen until the user may see it. The route stays, so signing in lands on that screen.
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../components';
import CreateGymPrompt from '../components/accounts/CreateGymPrompt';
import SignInPrompt from '../components/accounts/SignInPrompt';
import { getTabRole, isTab } from '../constants/tabs';
import { useIsOnline } from '../hooks/useIsOnline';
import DeferredScreen from './DeferredScreen';
import { useSessionQueries } from '../hooks/useSessionQueries';
import { useSession } from '../stores/session';
import { getQueryStatus } from '../utils/getQueryStatus';

function OwnerGymState() {
  const isOnline = useIsOnline();
  const { status, error, isLive, retry } = useSessionQueries().gym;
  // The profile names this gym, so an empty result means that the read was denied.
  const isDenied = isLive && status === 'empty';
  return <QueryState query={{ status: isDenied ? 'error' : getQueryStatus({ error, isOnline }), retry }} />;
}

/** `readsOwnerGym` makes a 'user' screen wait for the account's gym, which arrives after the profile. */
export default function AccessGate({ routeName, access, readsOwnerGym = false, children }) {
  const { t } = useTranslation();
  const profile = useSession((state) => state.profile);
  const hasGym = useSession((state) => state.gym !== null);
  if (access === 'guest') return children;

  if (!profile && isTab(routeName)) return <SignInPrompt tabName={routeName} />;
  if (!profile) return <DeferredScreen name="WelcomeView" isRequired targetRouteName={routeName} />;

  const lacksOwnerRole =
    isTab(routeName) && getTabRole(routeName) === 'owner' && !profile.roles.includes('owner');
  const needsGym = access === 'owner' || (readsOwnerGym && Boolean(profile.gymId));
  if (lacksOwnerRole || (needsGym && !hasGym)) {
    return (
      <Screen title={isTab(routeName) ? t(`common.tabs.${routeName}`) : undefined}>
        {profile.gymId ? <OwnerGymState /> : <CreateGymPrompt />}
      </Screen>
    );
  }
  return children;
}
