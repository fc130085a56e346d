import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { showToast } from '../stores/feedback';
import { useSession } from '../stores/session';
import { useOpenLink } from './useOpenLink';
import { useOpenScreen } from './useOpenScreen';
import { useSavedGyms } from './useSavedGyms';
import { useShareGym } from './useShareGym';

function getMapsUrl({ name, lat, lng }) {
  const position = `${lat},${lng}`;
  return Platform.select({
    ios: `https://maps.apple.com/?ll=${position}&q=${encodeURIComponent(name)}`,
    // Parentheses delimit the label in a geo: URI.
    android: `geo:0,0?q=${position}(${encodeURIComponent(name.replace(/[()]/g, ''))})`,
    default: `https://www.google.com/maps/search/?api=1&query=${position}`,
  });
}

/** Returns what the buttons of Gym Detail do. An owner cannot message, buy from or report their own gym. */
export function useGymActions(gym, isPreview) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const openLink = useOpenLink();
  const shareGym = useShareGym();
  const { gymIds: savedGymIds, toggleSaved } = useSavedGyms();
  const isOwnGym = useSession((state) => state.userId === gym.ownerId);

  const showPreviewToast = () => showToast(t('discover.detail.previewOnly'), { tone: 'info' });
  const openMemberScreen = (name, params) =>
    isOwnGym ? showPreviewToast() : openScreen(name, { gymId: gym.id, ...params });

  return {
    isSaved: savedGymIds.includes(gym.id),
    toggleSaved: () => (isPreview ? showPreviewToast() : toggleSaved(gym)),
    shareGym: () => (gym.status === 'published' ? shareGym(gym) : showPreviewToast()),
    openThread: () => openMemberScreen('Thread'),
    askAboutPlan: (plan) => openMemberScreen('Thread', { planName: plan.name }),
    buyPlan: (plan) => openMemberScreen('Checkout', { planId: plan.id }),
    reportListing: () => openMemberScreen('ReportListing'),
    callGym: () => openLink(`tel:${gym.phone}`),
    openMaps: () => openLink(getMapsUrl(gym)),
    openWebsite: () => openLink(gym.website, { staysInApp: true }),
  };
}
