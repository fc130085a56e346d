// Says what notifications are for before the system asks for permission.
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup } from '..';

export default function PushPromptCard({ role, onAccept }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={t('messaging.push.promptTitle')}
        hint={t(`messaging.push.promptMessage.${role}`)}
        control={
          <Button
            label={t('messaging.push.promptAction')}
            variant="outlined"
            size="small"
            onPress={onAccept}
          />
        }
      />
    </RowGroup>
  );
}
