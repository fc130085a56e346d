// Share and Unpublish, for a gym that is live.
import { useTranslation } from 'react-i18next';
import { askConfirmation, Button, Notice, Row, showToast } from '..';
import { useAction } from '../../hooks/useAction';
import { useShareGym } from '../../hooks/useShareGym';

export default function PublishedActions({ gym }) {
  const { t } = useTranslation();
  const shareGym = useShareGym();
  const action = useAction('unpublishGym');

  async function unpublishGym() {
    const isConfirmed = await askConfirmation({
      title: t('listings.unpublish.title'),
      message: t('listings.unpublish.message'),
      confirmLabel: t('listings.unpublish.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { ok } = await action.run({ gymId: gym.id });
    if (ok) showToast(t('listings.unpublish.done'));
  }

  return (
    <>
      <Notice message={action.errorMessage} />
      <Row align="stretch">
        <Button
          variant="grey"
          icon="share-outline"
          label={t('common.share')}
          isFlexible
          onPress={() => shareGym(gym)}
        />
        <Button
          variant="grey"
          icon="eye-off-outline"
          label={t('listings.unpublish.action')}
          isFlexible
          isBusy={action.isBusy}
          onPress={unpublishGym}
        />
      </Row>
    </>
  );
}
