// The content of one wizard step. `onMove(offset, changes?)` saves `changes`, moves, and resolves to whether it did.
import { useEffect } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import { useToday } from '../../hooks/useNow';
import { useStoredInput } from '../../hooks/useStoredInput';
import { useZodForm } from '../../hooks/useZodForm';
import PhotoManager from '../photos/PhotoManager';
import PlanManager from '../plans/PlanManager';
import { LISTING_SECTIONS } from './listingSections';
import WizardFrame from './WizardFrame';

// These save each change themselves, so their steps have no form.
const MANAGERS = { photos: PhotoManager, plans: PlanManager };

function StepForm({ section, schema, savedValues, storedInput, onMove, ...frameProps }) {
  const { values: restoredValues, storeValues, clearValues } = storedInput;
  const form = useZodForm(schema, { defaultValues: restoredValues ?? savedValues });
  const hasUnsavedInput = form.formState.isDirty || restoredValues !== null;

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => storeValues(values) }),
    [form, storeValues],
  );

  function submitAndMove(offset) {
    const isForward = offset > 0;
    if (!isForward && !hasUnsavedInput) return onMove(offset);
    async function saveAndMove(changes) {
      if (await onMove(offset, changes)) clearValues();
    }
    // Invalid input blocks only the forward move. It stays on the device for the next visit to this step.
    return form.handleSubmit(saveAndMove, () => !isForward && onMove(offset))();
  }

  return (
    <WizardFrame onMove={submitAndMove} {...frameProps}>
      <section.Fields form={form} isWizard />
    </WizardFrame>
  );
}

function FormStep({ draft, ...frameProps }) {
  const section = LISTING_SECTIONS[frameProps.step];
  const savedValues = section.getValues(draft, useToday(draft.timeZone));
  const storedInput = useStoredInput(`wizard.${frameProps.step}`, savedValues);
  if (storedInput.isLoading) return <WizardFrame {...frameProps} isBusy />;

  return (
    <StepForm
      section={section}
      schema={section.getSchema(draft)}
      savedValues={savedValues}
      storedInput={storedInput}
      {...frameProps}
    />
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
