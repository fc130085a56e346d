// The first screen: sign in, create an account or browse as a guest.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import WelcomeView from '../../components/accounts/WelcomeView';
import { useSession } from '../../stores/session';

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const hasProfile = useSession((state) => state.profile !== null);
  const [isFirstScreen] = useState(() => !navigation.canGoBack());

  useEffect(() => {
    if (!hasProfile) return;
    if (isFirstScreen) navigation.replace('Tabs');
    else navigation.goBack();
  }, [hasProfile, isFirstScreen, navigation]);

  function browseAsGuest() {
    useSession.getState().startGuestBrowsing();
    navigation.replace('Tabs');
  }

  return (
    <WelcomeView isRequired={!isFirstScreen}>
      {isFirstScreen && (
        <Button
          label={t('accounts.welcome.browseAsGuest')}
          variant="grey"
          size="large"
          onPress={browseAsGuest}
        />
      )}
    </WelcomeView>
  );
}
