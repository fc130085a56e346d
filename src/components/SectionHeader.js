// A section's title, with an optional `action` link at the end of the line.
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import Row from './Row';
import Text from './Text';
import TextLink from './TextLink';

export default function SectionHeader({ title, action, style }) {
  return (
    <Row justify="space-between" style={[styles.header, style]}>
      <Text variant="heading" isHeading aria-level={2}>
        {title}
      </Text>
      {action && <TextLink {...action} style={styles.link} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs },
  // The link keeps its full touch target without making the header taller.
  link: { marginVertical: -10, justifyContent: 'flex-end' },
});
