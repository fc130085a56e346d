// Finds published gyms anywhere by name, nearest first.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { getDistanceKm } from '../../../functions/domain/discover/distance';
import { getNameKey } from '../../../functions/domain/listings/nameKeys';
import { RADII } from '../../constants/theme';
import { useFetch } from '../../hooks/useFetch';
import { useOpenGym } from '../../hooks/useGym';
import { useGymText } from '../../hooks/useGymText';
import { getGymNameQuery, MAX_NAME_MATCHES } from '../../services/backend/discover';
import { useSearchCentre } from '../../stores/discover';
import { ListRow, Notice, QueryState, RowGroup, SearchField, Sheet, SkeletonList, Text } from '..';
import GymPhoto from '../photos/GymPhoto';

const DEBOUNCE_MS = 250;

function NameResults({ nameKey, onSelect }) {
  const { t } = useTranslation();
  const { formatDistance } = useGymText();
  const centre = useSearchCentre();
  const [debouncedKey] = useDebounce(nameKey, DEBOUNCE_MS);
  const query = useFetch(getGymNameQuery(debouncedKey, centre));
  const empty = {
    icon: 'search',
    title: t('discover.names.noMatchTitle'),
    message: t('discover.names.noMatchMessage'),
  };

  return (
    <QueryState query={query} empty={empty} skeleton={<SkeletonList rowCount={3} />}>
      {(gyms) => (
        <>
          <RowGroup>
            {gyms.map((gym) => (
              <ListRow
                key={gym.id}
                leading={<GymPhoto photo={gym.photos[0]} accessibilityLabel="" style={styles.photo} />}
                title={gym.name}
                hint={gym.address}
                badge={
                  centre && (
                    <Text variant="caption" tone="secondary">
                      {formatDistance(getDistanceKm(centre, gym))}
                    </Text>
                  )
                }
                hasChevron={false}
                maxLines={2}
                isUserText
                onPress={() => onSelect(gym)}
              />
            ))}
          </RowGroup>
          {gyms.length === MAX_NAME_MATCHES && (
            <Notice tone="neutral" message={t('discover.names.truncated')} />
          )}
        </>
      )}
    </QueryState>
  );
}

export default function NameSearchSheet({ onClose }) {
  const { t } = useTranslation();
  const openGym = useOpenGym();
  const [text, setText] = useState('');
  const nameKey = getNameKey(text);

  function selectGym(gym) {
    onClose();
    openGym(gym);
  }

  return (
    <Sheet title={t('discover.names.title')} onClose={onClose} isTall>
      <SearchField label={t('discover.names.field')} value={text} onChange={setText} autoFocus />
      {nameKey ? (
        <NameResults nameKey={nameKey} onSelect={selectGym} />
      ) : (
        <Text variant="caption" tone="secondary">
          {t('discover.names.hint')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: 56, height: 56, borderRadius: RADII.md } });
