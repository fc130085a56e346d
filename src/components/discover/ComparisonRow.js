// One fact about each compared gym. On phones the label takes its own line, which leaves the columns room.
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { Column, Row, Text } from '..';

export default function ComparisonRow({ label, gyms, renderCell, style }) {
  const isWide = useIsWide();
  const Layout = isWide ? Row : Column;

  return (
    <Layout role="group" aria-label={label} gap="xs" style={[styles.row, style]}>
      {(isWide || label) && (
        <Text variant="label" tone="secondary" style={isWide && styles.sideLabel}>
          {label}
        </Text>
      )}
      <Row align="flex-start" isFlexible={isWide}>
        {gyms.map((gym) => (
          <Column key={gym.id} role="group" aria-label={gym.name} gap={2} align="flex-start" isFlexible>
            {renderCell(gym)}
          </Column>
        ))}
      </Row>
    </Layout>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingHorizontal: SPACING.gap },
  sideLabel: { width: 200 },
});
