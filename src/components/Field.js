// The label above an input, and its error or hint below.
import Column from './Column';
import Text from './Text';

export default function Field({ label, isLabelHidden = false, error, hint, style, children }) {
  return (
    <Column gap={6} style={style}>
      {/* The input carries the label for screen readers. */}
      {Boolean(label) && !isLabelHidden && (
        <Text aria-hidden variant="label" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" tone="faint">
          {hint}
        </Text>
      )}
    </Column>
  );
}
