// A list beside its detail on wide screens, and the list alone on phones.
import { View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { useStyles } from '../hooks/useTheme';
import { DetailPaneContext } from './DetailPaneContext';
import EmptyState from './EmptyState';

/** `placeholder` holds the EmptyState props shown while there is no `detail`. */
export default function SplitView({ list, detail, placeholder }) {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();

  return (
    <View style={styles.container}>
      <View style={isWide ? styles.listPane : styles.pane}>{list}</View>
      {isWide && (
        <View style={styles.detailPane}>
          <DetailPaneContext value>{detail || <EmptyState {...placeholder} />}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const createStyles = (palette) => ({
  container: { flex: 1, flexDirection: 'row', overflow: 'hidden', backgroundColor: palette.page },
  listPane: { width: '35%', minWidth: 330, maxWidth: 470, borderEndWidth: 1, borderColor: palette.line },
  // Behind an open sheet, this pane stays mounted in a window that has become too narrow for it.
  detailPane: { flex: 1, minWidth: 320 },
  pane: { flex: 1 },
});
