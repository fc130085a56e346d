// Whatever needs the owner's attention: a suspension, unfinished setup, an edit or a photo that is not live.
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Notice } from '..';
import { hasUnappliedChanges } from '../../../functions/domain/listings/publicListing';
import { WIZARD_STEPS } from '../../../functions/domain/listings/wizardSteps';
import { useAction } from '../../hooks/useAction';
import { useGymPhotoUploads } from '../../hooks/useGymPhotoUploads';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../services/ServicesContext';

// Every save changes the working copy shortly before the listing, which is not worth a warning.
const APPLY_DELAY_MS = 1500;

function SuspensionNotice() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const openLink = useOpenLink();
  return (
    <Notice
      title={t('listings.notices.suspendedTitle')}
      message={t('listings.notices.suspended')}
      action={{ label: t('accounts.profile.support'), onPress: () => openLink(settings.supportUrl) }}
    />
  );
}

function UnappliedChangesNotice({ gym, draft }) {
  const { t } = useTranslation();
  const action = useAction('applyListing');
  const isDifferent = hasUnappliedChanges(gym, draft);
  const [isStillDifferent] = useDebounce(isDifferent, APPLY_DELAY_MS);
  if (!isDifferent || !isStillDifferent) return null;

  return (
    <Notice
      tone="warning"
      title={t('listings.notices.unappliedTitle')}
      message={action.errorMessage ?? t('listings.notices.unapplied')}
      action={{
        label: t('listings.notices.apply'),
        isDisabled: action.isBusy,
        onPress: () => action.run({ gymId: gym.id }),
      }}
    />
  );
}

function UploadNotice({ gym, onOpenSection }) {
  const { t } = useTranslation();
  const { uploads } = useGymPhotoUploads(gym);
  const failedCount = uploads.filter((upload) => upload.stage === 'failed').length;
  if (uploads.length === 0) return null;
  if (failedCount === 0) {
    return (
      <Notice
        tone="info"
        icon="cloud-upload-outline"
        message={t('photos.uploadingCount', { count: uploads.length })}
      />
    );
  }

  const action = { label: t('photos.openEditor'), onPress: () => onOpenSection('photos') };
  return <Notice message={t('photos.failedCount', { count: failedCount })} action={action} />;
}

export default function ListingNotices({ gym, draft, onOpenSection }) {
  const { t } = useTranslation();
  const position = WIZARD_STEPS.indexOf(draft?.wizardStep) + 1;

  return (
    <>
      {gym.status === 'suspended' && <SuspensionNotice />}
      {position > 0 && (
        <Notice
          tone="accent"
          icon="flag-outline"
          message={t('listings.notices.unfinished', { position, total: WIZARD_STEPS.length })}
          action={{ label: t('listings.notices.resume'), onPress: () => onOpenSection('wizard') }}
        />
      )}
      {draft && <UnappliedChangesNotice gym={gym} draft={draft} />}
      <UploadNotice gym={gym} onOpenSection={onOpenSection} />
    </>
  );
}
