// Says what an operation will do, or why it would be refused. `preview` is a result of previewRule(), or null.
import { useTranslation } from 'react-i18next';
import { Notice } from '..';
import { useMembershipText } from '../../hooks/useMembershipText';
import { translateError } from '../../i18n/translateError';

export default function ChangePreview({ preview }) {
  const { t } = useTranslation();
  const { formatChange } = useMembershipText();
  if (!preview) return null;
  if (preview.error) return <Notice message={translateError(t, preview.error)} />;
  return <Notice tone="info" message={preview.changes.map(formatChange).join('\n')} />;
}
