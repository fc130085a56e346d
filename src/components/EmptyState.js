// Explains why there is nothing to show and offers the action that changes it.
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';
import TextLink from './TextLink';

export default function EmptyState({ icon, tone, title, message, action, secondaryAction, style }) {
  return (
    <Column gap="sm" align="center" justify="center" style={[styles.container, style]}>
      {icon && <IconTile icon={icon} tone={tone} size={80} style={styles.icon} />}
      {Boolean(title) && (
        <Text variant="heading" align="center" style={styles.text}>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text tone="secondary" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.button} />}
      {secondaryAction && <TextLink {...secondaryAction} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xl, paddingHorizontal: SPACING.md },
  icon: { marginBottom: SPACING.sm },
  text: { maxWidth: 320, flexShrink: 0 },
  button: { marginTop: SPACING.md },
});
