// Shown instead of the app when the build lacks required settings.
import { useTranslation } from 'react-i18next';
import { Column, EmptyState } from '../components';
import { useStartup } from '../hooks/useStartup';
import { usePalette } from '../hooks/useTheme';

export default function MissingSettingsScreen({ names }) {
  const isReady = useStartup();
  const { t } = useTranslation();
  const palette = usePalette();
  if (!isReady) return null;
  return (
    <Column isFlexible justify="center" style={{ backgroundColor: palette.page }}>
      <EmptyState
        icon="construct-outline"
        title={t('common.missingSettings.title')}
        message={t('common.missingSettings.message', { names: names.join(', ') })}
      />
    </Column>
  );
}
