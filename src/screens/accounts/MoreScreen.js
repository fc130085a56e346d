// The owner's tabs that do not fit a phone's tab bar.
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen } from '../../components';
import { OWNER_MORE_TABS, TAB_ICONS } from '../../constants/tabs';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export default function MoreScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <Screen title={t('common.tabs.More')}>
      <RowGroup>
        {OWNER_MORE_TABS.map((name) => (
          <ListRow
            key={name}
            icon={`${TAB_ICONS[name]}-outline`}
            title={t(`common.tabs.${name}`)}
            hint={t(`common.moreHints.${name}`)}
            onPress={() => openScreen(name)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
