// Profile's rows for language, theme and notifications. A guest has the first two.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader, SelectSheet } from '..';
import { LANGUAGES } from '../../../functions/domain/languages';
import { LANGUAGE_OPTIONS } from '../../constants/languageOptions';
import { PALETTES } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePreferences } from '../../stores/preferences';
import { useSession } from '../../stores/session';

export default function PreferencesSection({ profile }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { language, theme, setLanguage, setTheme } = usePreferences();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function changeLanguage(newLanguage) {
    setLanguage(newLanguage);
    if (profile) useSession.getState().setUnsavedLanguage(newLanguage);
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
