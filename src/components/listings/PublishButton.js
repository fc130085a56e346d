// Asks the server to publish, and lists everything that it reports missing.
import { useTranslation } from 'react-i18next';
import { Button, Notice, showToast } from '..';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShareGym } from '../../hooks/useShareGym';
import { playSuccessHaptic } from '../../services/device/haptics';
import ChecklistSheet from './ChecklistSheet';

const SECTION_BY_REQUIREMENT = {
  name_required: 'basics',
  address_required: 'location',
  photo_required: 'photos',
  plan_required: 'plans',
};

export default function PublishButton({ gym, onOpenSection }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareGym = useShareGym();
  const action = useAction('publishGym');
  const missingItems = action.error?.details.missing?.map((reason) => ({
    title: t(`errors.${reason}`),
    section: SECTION_BY_REQUIREMENT[reason],
  }));

  async function publishGym() {
    const { ok } = await action.run({ gymId: gym.id });
    if (!ok) return;
    playSuccessHaptic();
    showToast(t('listings.publish.done'), {
      action: { label: t('common.share'), onPress: () => shareGym(gym) },
    });
  }

  return (
    <>
      {missingItems ? (
        <ChecklistSheet
          title={t('listings.publish.missingTitle')}
          subtitle={t('listings.publish.missingSubtitle')}
          tone="danger"
          items={missingItems}
          onOpenSection={onOpenSection}
          onClose={action.reset}
        />
      ) : (
        <Notice message={action.errorMessage} />
      )}
      <Button
        label={t('listings.publish.action')}
        isBusy={action.isBusy}
        isDisabled={!isOnline}
        onPress={publishGym}
      />
    </>
  );
}
