// One step of "Create your gym": progress, the question, and Back beside the forward button.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, IconButton, Notice, ProgressBar, Row, Screen, Text } from '..';
import { WIZARD_STEPS } from '../../../functions/domain/listings/wizardSteps';
import { SPACING } from '../../constants/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';

/** `onMove(offset)` goes back (-1), closes the wizard (0) or goes forward (1). */
export default function WizardFrame({ step, isBusy, errorMessage, onMove, scrollRef, children }) {
  const { t } = useTranslation();
  const position = WIZARD_STEPS.indexOf(step) + 1;
  const total = WIZARD_STEPS.length;
  const progressText = t('listings.wizard.progress', { position, total });
  useAndroidBack(position > 1 ? () => !isBusy && onMove(-1) : null);

  const footer = (
    <>
      <Notice message={errorMessage} />
      <Row gap="gap">
        {position > 1 && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            isDisabled={isBusy}
            onPress={() => onMove(-1)}
            style={styles.backButton}
          />
        )}
        <Button
          label={position < total ? t('common.continue') : t('listings.wizard.finish')}
          size="large"
          isFlexible
          isBusy={isBusy}
          onPress={() => onMove(1)}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t('listings.wizard.title')}
      hasBack={false}
      actions={
        <IconButton
          icon="close"
          label={t('listings.wizard.close')}
          isDisabled={isBusy}
          onPress={() => onMove(0)}
        />
      }
      footer={footer}
      scrollRef={scrollRef}
    >
      <ProgressBar value={position / total} label={progressText} height={4} />
      <Column gap="sm" style={styles.question}>
        <Text variant="label" tone="accent">
          {progressText}
        </Text>
        <Text variant="headline" isHeading aria-level={2}>
          {t(`listings.wizard.questions.${step}`)}
        </Text>
        <Text tone="secondary">{t(`listings.wizard.hints.${step}`)}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { marginVertical: SPACING.sm },
  backButton: { width: 56, height: 56 },
});
