// The receipt of a transaction that has a receipt number.
import { Fragment } from 'react';
import { Badge, Card, Column, DetailRow, Divider, Text } from '..';
import { useBuildReceipt } from '../../hooks/useBuildReceipt';

const STATE_TONES = {
  succeeded: 'success',
  partly_refunded: 'warning',
  refunded: 'warning',
  voided: 'danger',
};

export default function ReceiptView({ transaction }) {
  const buildReceipt = useBuildReceipt();
  const { title, gymName, gymAddress, amount, state, sections } = buildReceipt(transaction);

  return (
    <Card gap="md">
      <Column gap={2}>
        <Text variant="heading" align="center" isUserText>
          {gymName}
        </Text>
        {Boolean(gymAddress) && (
          <Text variant="caption" tone="secondary" align="center" isUserText>
            {gymAddress}
          </Text>
        )}
      </Column>
      <Column gap="xs" align="center">
        <Text variant="label" tone="secondary" isHeading>
          {title}
        </Text>
        <Text variant="headline">{amount}</Text>
        <Badge label={state} tone={STATE_TONES[transaction.state]} />
      </Column>
      {sections.map((lines, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <Divider />
          <Column gap="sm">
            {lines.map((line, lineIndex) => (
              <DetailRow key={lineIndex} {...line} />
            ))}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
