// The bar at the top of a Screen: back button or `headerStart`, centred title, and `actions`.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET, SPACING } from '../constants/theme';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useGoBack } from '../hooks/useGoBack';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

export default function ScreenHeader({ title, headerStart, actions, hasBack, onBack }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isStackScreen = useNavigation().getState()?.type === 'stack';
  const isBackVisible = hasBack ?? (isStackScreen || Boolean(onBack));
  // The start slot is as wide as the actions, which keeps the title centred.
  const [actionsWidth, setActionsWidth] = useState(MIN_TARGET);
  useAndroidBack(onBack);

  return (
    <Row style={styles.header}>
      <Row style={{ minWidth: actionsWidth }}>
        {isBackVisible && (
          <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack ?? goBack} />
        )}
        {headerStart}
      </Row>
      <Text
        variant="heading"
        align="center"
        isHeading={Boolean(title)}
        isUserText
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <Row
        justify="flex-end"
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        style={styles.actions}
      >
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, marginVertical: SPACING.xs, paddingHorizontal: SPACING.md },
  title: { flex: 1 },
  actions: { minWidth: MIN_TARGET },
});
