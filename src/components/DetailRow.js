// A label with its value at the end of the line, as on a receipt.
import Row from './Row';
import Text from './Text';

export default function DetailRow({ label, value, isStrong = false, style }) {
  const variant = isStrong ? 'heading' : 'body';

  return (
    <Row gap="md" align="flex-start" justify="space-between" style={style}>
      <Text variant={variant} tone={isStrong ? 'default' : 'secondary'}>
        {label}
      </Text>
      <Text variant={variant} align="end" isUserText style={{ flexShrink: 0, maxWidth: '75%' }}>
        {value}
      </Text>
    </Row>
  );
}
