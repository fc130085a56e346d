// The default loading state: a card of skeleton rows.
import { useTranslation } from 'react-i18next';
import { RADII } from '../constants/theme';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import Skeleton from './Skeleton';

export default function SkeletonList({ rowCount = 5, style }) {
  const { t } = useTranslation();

  return (
    <Card accessible role="progressbar" aria-label={t('kit.loading')} aria-busy gap="lg" style={style}>
      {Array.from({ length: rowCount }, (_value, index) => (
        <Row key={index} gap="gap">
          <Skeleton width={44} height={44} radius={RADII.pill} />
          <Column gap="sm" isFlexible>
            <Skeleton width={index % 2 ? '45%' : '60%'} height={14} />
            <Skeleton width={index % 2 ? '70%' : '40%'} height={12} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
