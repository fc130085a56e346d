// Shown in place of the viewfinder. With `onRequestPermission`, the system can still ask the user.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconTile, Notice, Row, Text } from '..';
import { openCameraSettings } from '../../services/device/camera';

export default function CameraDeniedCard({ onRequestPermission }) {
  const { t } = useTranslation();
  const [needsInstructions, setNeedsInstructions] = useState(false);

  async function openSettings() {
    setNeedsInstructions(!(await openCameraSettings()));
  }

  return (
    <Card gap="gap">
      <Row gap="gap">
        <IconTile icon="videocam-off-outline" tone="warning" />
        <Text tone="secondary" style={{ flex: 1 }}>
          {t('desk.scanner.denied')}
        </Text>
      </Row>
      <Button
        label={onRequestPermission ? t('desk.scanner.allow') : t('desk.scanner.openSettings')}
        variant="outlined"
        onPress={onRequestPermission ?? openSettings}
      />
      {needsInstructions && <Notice tone="info" message={t('desk.scanner.browserSteps')} />}
    </Card>
  );
}
