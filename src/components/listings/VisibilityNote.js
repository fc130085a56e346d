// Says, beside a Save button, whether members will see the change.
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '..';
import { useOwnerGym } from '../../hooks/useOwnerGym';

export default function VisibilityNote() {
  const { t } = useTranslation();
  const { status } = useOwnerGym();
  const isLive = status === 'published';

  return (
    <Row gap="xs" justify="center">
      <Icon
        name={isLive ? 'radio-button-on' : 'eye-off-outline'}
        size={14}
        tone={isLive ? 'success' : 'faint'}
      />
      <Text variant="small" tone="secondary">
        {t(`listings.visibility.${status}`)}
      </Text>
    </Row>
  );
}
