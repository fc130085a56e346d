// A question that the file's values cannot answer.
import { useTranslation } from 'react-i18next';
import { Card, Column, OptionCard, Row, Text } from '..';
import { useFormat } from '../../hooks/useFormat';

const ANSWERS = { dateOrder: ['dayFirst', 'monthFirst'], debtSign: ['negative', 'positive'] };

export default function QuestionCard({ question, answer, onAnswer }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { type, row, value } = question;
  const title = t(`imports.questions.${type}.title`);

  return (
    <Card variant="outlined">
      <Column gap={2}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" tone={answer ? 'secondary' : 'warning'}>
          {t(`imports.questions.${type}.hint`, { row, value })}
        </Text>
      </Column>
      <Row role="radiogroup" aria-label={title} align="stretch">
        {ANSWERS[type].map((option) => (
          <OptionCard
            key={option}
            layout="tile"
            title={t(`imports.questions.${type}.${option}`)}
            value={type === 'dateOrder' && formatDate(question[option], 'dayMonth')}
            isSelected={answer === option}
            onPress={() => onAnswer(option)}
          />
        ))}
      </Row>
    </Card>
  );
}
