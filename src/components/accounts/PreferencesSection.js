// Profile's rows for language, theme and notifications. A guest has the first two.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader, SelectSheet } from '..';
import { LANGUAGES } from '../../../functions/domain/languages';
import { LANGUAGE_OPTIONS } from '../../constants/languageOptions';
import { PALETTES } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { updateProfile } from '../../services/backend/accounts';
import { useServices } from '../../services/ServicesContext';
import { usePreferences } from '../../stores/preferences';

export default function PreferencesSection({ profile }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const openScreen = useOpenScreen();
  const { language, theme, setLanguage, setTheme } = usePreferences();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function changeLanguage(newLanguage) {
    setLanguage(newLanguage);
    // Not awaited: offline, the SDK sends the write on reconnect.
    if (profile)
      updateProfile(backend, { userId: profile.id, changes: { language: newLanguage } }).catch(console.error);
  }

  return (
    <>
      <SectionHeader title={t('accounts.profile.preferences')} />
      <RowGroup>
        <ListRow
          icon="language-outline"
          title={t('accounts.fields.language')}
          hint={LANGUAGES[language].nativeName}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="contrast-outline"
          title={t('accounts.fields.theme')}
          hint={t(`accounts.themes.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        {profile && (
          <ListRow
            icon="notifications-outline"
            title={t('messaging.settings.title')}
            onPress={() => openScreen('NotificationSettings')}
          />
        )}
      </RowGroup>
      <SelectSheet
        isVisible={openSheet === 'language'}
        title={t('accounts.fields.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={changeLanguage}
        onClose={closeSheet}
      />
      <SelectSheet
        isVisible={openSheet === 'theme'}
        title={t('accounts.fields.theme')}
        options={Object.keys(PALETTES).map((value) => ({ value, label: t(`accounts.themes.${value}`) }))}
        value={theme}
        onChange={setTheme}
        onClose={closeSheet}
      />
    </>
  );
}
