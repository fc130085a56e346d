import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Text } from '..';
import { SPACING } from '../../constants/theme';

const STEP_COUNT = 3;

export default function StepHeading({ step, title, message }) {
  const { t } = useTranslation();

  return (
    <Column gap="md" style={{ marginBottom: SPACING.xs }}>
      <ProgressBar value={step / STEP_COUNT} label={t('imports.step', { step })} height={4} />
      <Column gap="xs">
        <Text variant="headline" isHeading>
          {title}
        </Text>
        <Text tone="secondary">{message}</Text>
      </Column>
    </Column>
  );
}
