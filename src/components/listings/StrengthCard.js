// How complete the listing is, with the next thing that would strengthen it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Row, Text } from '..';
import { listStrengthChecks } from '../../../functions/domain/listings/listingStrength';
import ChecklistSheet from './ChecklistSheet';

const SECTION_BY_CHECK = {
  photos: 'photos',
  hours: 'hours',
  description: 'basics',
  amenities: 'amenities',
  starterPlan: 'plans',
  contact: 'contact',
  captions: 'photos',
};

export default function StrengthCard({ gym, plans, onOpenSection }) {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const items = listStrengthChecks(gym, plans).map(({ id, isMet }) => ({
    title: t(`listings.strength.checks.${id}`),
    hint: isMet ? undefined : t(`listings.strength.tips.${id}`),
    section: SECTION_BY_CHECK[id],
    isMet,
  }));
  const metCount = items.filter((item) => item.isMet).length;
  const title = t('listings.strength.title');
  const score = t('listings.strength.score', { met: metCount, total: items.length });

  return (
    <>
      <Card onPress={() => setIsListOpen(true)}>
        <Row justify="space-between">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="bodyStrong" tone="accent">
            {score}
          </Text>
        </Row>
        <ProgressBar value={metCount / items.length} label={score} />
        <Text variant="caption" tone="secondary">
          {items.find((item) => !item.isMet)?.hint ?? t('listings.strength.complete')}
        </Text>
      </Card>
      <ChecklistSheet
        isVisible={isListOpen}
        title={title}
        subtitle={score}
        items={items}
        onOpenSection={onOpenSection}
        onClose={() => setIsListOpen(false)}
      />
    </>
  );
}
