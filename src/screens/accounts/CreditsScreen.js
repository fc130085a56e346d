// The sources of the bundled data, fonts and icons.
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen } from '../../components';
import { useOpenLink } from '../../hooks/useOpenLink';

// Sources and licences are proper names, so they are not translated.
const CREDITS = {
  places: {
    icon: 'location-outline',
    source: 'GeoNames (CC BY 4.0) · INSEE · DGFiP · Japan Post · Matthew Proctor · zipcodes (BSD)',
    url: 'https://www.geonames.org/',
  },
  timeZones: {
    icon: 'time-outline',
    source: 'timezone-boundary-builder · © OpenStreetMap contributors (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
  phones: {
    icon: 'call-outline',
    source: 'libphonenumber (Apache 2.0)',
    url: 'https://github.com/google/libphonenumber',
  },
  fonts: {
    icon: 'text-outline',
    source: 'Inter · Noto Sans (SIL Open Font License 1.1)',
    url: 'https://openfontlicense.org/',
  },
  icons: { icon: 'shapes-outline', source: 'Ionicons (MIT)', url: 'https://ionic.io/ionicons' },
};

export default function CreditsScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Screen title={t('accounts.credits.title')}>
      <RowGroup>
        {Object.entries(CREDITS).map(([subject, { icon, source, url }]) => (
          <ListRow
            key={subject}
            icon={icon}
            title={t(`accounts.credits.${subject}`)}
            hint={source}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
