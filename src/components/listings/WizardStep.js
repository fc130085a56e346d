// The content of one wizard step. `onMove(offset, changes?)` saves `changes` before it moves.
import { useAnimatedRef } from 'react-native-reanimated';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useListingForm } from '../../hooks/useListingForm';
import PhotoManager from '../photos/PhotoManager';
import PlanManager from '../plans/PlanManager';
import { LISTING_SECTIONS } from './listingSections';
import WizardFrame from './WizardFrame';

// These save each change themselves, so their steps have no form.
const MANAGERS = { photos: PhotoManager, plans: PlanManager };

function FormStep({ draft, onMove, ...frameProps }) {
  const section = LISTING_SECTIONS[frameProps.step];
  const form = useListingForm(section, draft);
  const confirmDiscard = useConfirmDiscard();

  function submitAndMove(offset) {
    const isForward = offset > 0;
    if (!isForward && !form.formState.isDirty) return onMove(offset);
    const discardAndMove = async () => !isForward && (await confirmDiscard()) && onMove(offset);
    return form.handleSubmit((changes) => onMove(offset, changes), discardAndMove)();
  }

  return (
    <WizardFrame onMove={submitAndMove} {...frameProps}>
      <section.Fields form={form} isWizard />
    </WizardFrame>
  );
}

export default function WizardStep({ draft, ...frameProps }) {
  const scrollRef = useAnimatedRef();
  const Manager = MANAGERS[frameProps.step];
  if (!Manager) return <FormStep draft={draft} {...frameProps} />;

  return (
    <WizardFrame scrollRef={scrollRef} {...frameProps}>
      <Manager scrollRef={scrollRef} />
    </WizardFrame>
  );
}
