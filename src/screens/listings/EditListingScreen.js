// Edits one section of the listing. Saving a published gym's section makes it live.
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryState, Screen, showToast } from '../../components';
import { LISTING_SECTIONS } from '../../components/listings/listingSections';
import VisibilityNote from '../../components/listings/VisibilityNote';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useEditableGymDraft } from '../../hooks/useGymDraft';
import { useListingForm } from '../../hooks/useListingForm';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { saveListing } from '../../services/backend/listings';

function SectionForm({ title, section, draft }) {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const goBack = useGoBack();
  const form = useListingForm(section, draft);
  const action = useAction(saveListing);

  async function saveSection(changes) {
    const { ok } = await action.run({ gymId: gym.id, changes });
    if (!ok) return;
    showToast(gym.status === 'published' ? t('listings.savedLive') : t('listings.saved'));
    goBack();
  }

  const footer = (
    <>
      <Notice message={action.errorMessage} />
      <VisibilityNote />
      <Button
        label={t('common.save')}
        size="large"
        isBusy={action.isBusy}
        onPress={form.handleSubmit(saveSection)}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <section.Fields form={form} />
    </Screen>
  );
}

export default function EditListingScreen({ route }) {
  const { t } = useTranslation();
  const query = useEditableGymDraft();
  const sectionId = route.params.section;
  const isKnownSection = Object.hasOwn(LISTING_SECTIONS, sectionId);
  const title = isKnownSection ? t(`listings.sections.${sectionId}`) : undefined;
  if (isKnownSection && query.status === 'ready') {
    return (
      <SectionForm key={sectionId} title={title} section={LISTING_SECTIONS[sectionId]} draft={query.data} />
    );
  }

  return (
    <Screen title={title}>
      <QueryState
        query={isKnownSection ? query : { status: 'empty' }}
        empty={{ icon: 'help-circle-outline', title: t('errors.not_found') }}
      />
    </Screen>
  );
}
