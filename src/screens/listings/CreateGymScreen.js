// "Create your gym". Each step is saved with the step to resume at, so the wizard survives a restart.
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WIZARD_STEPS } from '../../../functions/domain/listings/wizardSteps';
import { QueryState, Screen } from '../../components';
import CreateGymPrompt from '../../components/accounts/CreateGymPrompt';
import WizardStep from '../../components/listings/WizardStep';
import { useAction } from '../../hooks/useAction';
import { useEditableGymDraft } from '../../hooks/useGymDraft';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { saveListing } from '../../services/backend/listings';
import { getDeviceCountryCode } from '../../services/device/getDeviceCountryCode';
import { useSession } from '../../stores/session';
import { getCountryCurrency } from '../../utils/regionOptions';

const FALLBACK_COUNTRY_CODE = 'US';

// A gym always has a region. The device's stands in until the location step replaces it.
function getDeviceRegion() {
  const deviceCountryCode = getDeviceCountryCode();
  const countryCode = getCountryCurrency(deviceCountryCode) ? deviceCountryCode : FALLBACK_COUNTRY_CODE;
  return {
    countryCode,
    currency: getCountryCurrency(countryCode),
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}

function FirstStep() {
  const openScreen = useOpenScreen();
  const { run, isBusy, errorMessage } = useAction('createGym');
  const [isCreated, setIsCreated] = useState(false);
  const draft = { ...getDeviceRegion(), name: '', description: '' };

  async function createGym(offset, changes) {
    if (changes) {
      const { ok } = await run({ ...draft, ...changes, wizardStep: WIZARD_STEPS[offset] });
      if (!ok) return false;
      setIsCreated(true);
    }
    if (offset === 0) openScreen('MyGym');
    return true;
  }

  // The step stays busy until the new gym reaches the session, which replaces this component.
  return (
    <WizardStep
      step={WIZARD_STEPS[0]}
      draft={draft}
      isBusy={isBusy || isCreated}
      errorMessage={errorMessage}
      onMove={createGym}
    />
  );
}

function RemainingSteps({ draft }) {
  const openScreen = useOpenScreen();
  const { run, reset, isBusy, errorMessage } = useAction(saveListing);
  const [stepIndex, setStepIndex] = useState(Math.max(0, WIZARD_STEPS.indexOf(draft.wizardStep)));

  async function moveByOffset(offset, changes) {
    const wizardStep = WIZARD_STEPS[stepIndex + offset] ?? null;
    reset();
    if (changes || offset > 0) {
      const { ok } = await run({ gymId: draft.gymId, changes: { ...changes, wizardStep } });
      if (!ok) return false;
    }
    if (offset === 0 || wizardStep === null) openScreen('MyGym');
    else setStepIndex(stepIndex + offset);
    return true;
  }

  const step = WIZARD_STEPS[stepIndex];
  return (
    <WizardStep
      key={step}
      step={step}
      draft={draft}
      isBusy={isBusy}
      errorMessage={errorMessage}
      onMove={moveByOffset}
    />
  );
}

function ResumedWizard() {
  const { t } = useTranslation();
  const query = useEditableGymDraft();
  if (query.status === 'ready') return <RemainingSteps draft={query.data} />;

  return (
    <Screen title={t('listings.wizard.title')}>
      <QueryState query={query} />
    </Screen>
  );
}

export default function CreateGymScreen() {
  const gym = useOwnerGym();
  const isOwner = useSession((state) => state.profile?.roles.includes('owner'));
  if (gym) return <ResumedWizard />;
  if (isOwner) return <FirstStep />;

  return (
    <Screen>
      <CreateGymPrompt />
    </Screen>
  );
}
