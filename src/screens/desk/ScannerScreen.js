// The check-in scanner, which stays open between people.
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyState, Screen } from '../../components';
import CheckInDesk from '../../components/desk/CheckInDesk';
import QrScanner from '../../components/desk/QrScanner';
import TwoColumns from '../../components/desk/TwoColumns';
import { useDesk } from '../../hooks/useDesk';
import { useIsWide } from '../../hooks/useIsWide';

// On a phone the viewfinder leaves room for a whole result below it.
const PHONE_HEIGHT_FRACTION = 0.27;
const WIDE_HEIGHT_FRACTION = 0.6;

export default function ScannerScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const heightFraction = isWide ? WIDE_HEIGHT_FRACTION : PHONE_HEIGHT_FRACTION;
  const { height } = useWindowDimensions();
  const desk = useDesk();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen title={t('desk.scanner.title')} width="wide">
      <TwoColumns>
        {(isWide || !desk.isSearching) && (
          <QrScanner
            height={height * heightFraction}
            isPaused={desk.remedy !== null}
            onScan={(qrToken) => desk.checkIn({ qrToken })}
          />
        )}
        <>
          <CheckInDesk desk={desk} />
          {!desk.attempt && !desk.isSearching && (
            <EmptyState
              icon="qr-code-outline"
              title={t('desk.scanner.readyTitle')}
              message={t('desk.scanner.readyMessage')}
            />
          )}
        </>
      </TwoColumns>
    </Screen>
  );
}
