// A titled passage that the owner wrote. A long one is folded, and an empty one renders nothing.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SectionHeader, Text, TextLink } from '..';

const FOLDED_LINE_COUNT = 5;
const MAX_UNFOLDED_LENGTH = 500;
const MAX_UNFOLDED_LINE_COUNT = 10;

export default function TextSection({ title, text }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;

  const isLong = text.length > MAX_UNFOLDED_LENGTH || text.split('\n').length > MAX_UNFOLDED_LINE_COUNT;
  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      <Text
        tone="secondary"
        isUserText
        align="auto"
        numberOfLines={isLong && !isExpanded ? FOLDED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <TextLink
          label={isExpanded ? t('discover.detail.readLess') : t('discover.detail.readMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
