// Placeholder cards while the first gyms load.
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/theme';
import { Card, Column, Skeleton } from '..';

export default function GymCardSkeleton({ cardCount = 2 }) {
  const { t } = useTranslation();

  return (
    <Column role="progressbar" aria-label={t('kit.loading')}>
      {Array.from({ length: cardCount }, (_value, index) => (
        <Card key={index} isPadded={false}>
          <Skeleton height={170} radius={0} />
          <Column gap="sm" style={{ padding: SPACING.md }}>
            <Skeleton width="55%" height={18} />
            <Skeleton width="40%" height={12} />
            <Skeleton width="48%" height={12} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}
