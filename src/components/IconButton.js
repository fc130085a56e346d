// A round button with an icon. `label` is what a screen reader announces.
import { MIN_TARGET, RADII } from '../constants/theme';
import { useStyles } from '../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_TONES = { outlined: 'default', plain: 'secondary', filled: 'onAccent', onMedia: 'onMedia' };

export default function IconButton({ icon, variant = 'outlined', tone, style, ...touchableProps }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={21} tone={tone ?? VARIANT_TONES[variant]} />
    </Touchable>
  );
}

const createStyles = (palette) => ({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.lineStrong },
  filled: { backgroundColor: palette.accent },
  onMedia: { backgroundColor: palette.mediaScrim },
});
