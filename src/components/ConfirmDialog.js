// The dialog behind askConfirmation(). The buttons are stacked so that long translations fit.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Platform, ScrollView, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useEntryAnimation } from '../hooks/useEntryAnimation';
import { useStyles } from '../hooks/useTheme';
import { answerConfirmation } from '../stores/feedback';
import Button from './Button';
import DoubleTapGuard from './DoubleTapGuard';
import ModalWindow from './ModalWindow';
import Text from './Text';

export default function ConfirmDialog({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const entryStyle = useEntryAnimation(SPACING.md);

  // On iOS the keyboard of a sheet would stay open and cover the buttons.
  useEffect(() => {
    if (Platform.OS === 'ios') Keyboard.dismiss();
  }, []);

  return (
    <ModalWindow label={title} onRequestClose={() => answerConfirmation(false)}>
      <View style={styles.scrim}>
        <Animated.View style={[styles.dialog, entryStyle]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text variant="heading" align="center" isHeading>
              {title}
            </Text>
            {Boolean(message) && (
              <Text tone="secondary" align="center">
                {message}
              </Text>
            )}
            <View style={styles.buttons}>
              <Button
                variant="grey"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => answerConfirmation(false)}
              />
              <Button
                variant={isDestructive ? 'danger' : 'filled'}
                label={confirmLabel ?? t('kit.confirm')}
                onPress={() => answerConfirmation(true)}
              />
            </View>
          </ScrollView>
        </Animated.View>
        <DoubleTapGuard />
      </View>
    </ModalWindow>
  );
}

const createStyles = (palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.card,
  },
  content: { gap: SPACING.sm, padding: SPACING.lg },
  // Cancel is first in focus order, so a stray Enter confirms nothing, and last on screen.
  buttons: { flexDirection: 'column-reverse', gap: SPACING.sm, marginTop: SPACING.md },
});
