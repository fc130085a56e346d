// Renders one entry of the route table: checks its access, loads its code and contains its crashes.
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { QueryState, Screen } from '../components';
import CrashBoundary from '../components/CrashBoundary';
import { ScreenFocusContext } from '../components/ScreenFocusContext';
import { useIsOnline } from '../hooks/useIsOnline';
import AccessGate from './AccessGate';

// Unlike React.lazy, a query can be retried after its download failed.
function LazyScreen({ definition, ...screenProps }) {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    // Including isOnline repeats a failed download on reconnect.
    queryKey: ['screen', definition.name, isOnline],
    placeholderData: keepPreviousData,
    queryFn: definition.load,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  if (data) return <data.default {...screenProps} />;
  if (!error) return null;
  if (isOnline) throw error;
  return (
    <Screen>
      <QueryState query={{ status: 'offline', retry: refetch }} />
    </Screen>
  );
}

export default function RouteScreen({ definition, ...screenProps }) {
  const isFocused = useIsFocused();

  return (
    <ScreenFocusContext value={isFocused}>
      <CrashBoundary>
        <AccessGate routeName={definition.name} access={definition.access}>
          <LazyScreen definition={definition} {...screenProps} />
        </AccessGate>
      </CrashBoundary>
    </ScreenFocusContext>
  );
}
