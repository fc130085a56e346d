// Lays its children out along the reading direction. It takes Column's props.
import Column from './Column';

export default function Row({ gap = 'sm', align = 'center', style, ...layoutProps }) {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...layoutProps} />;
}
