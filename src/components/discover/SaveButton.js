// The heart that saves a gym.
import { useTranslation } from 'react-i18next';
import { IconButton } from '..';

export default function SaveButton({ gym, isSaved, variant = 'onMedia', ...buttonProps }) {
  const { t } = useTranslation();
  const savedTone = variant === 'onMedia' ? 'accentOnMedia' : 'accent';

  return (
    <IconButton
      variant={variant}
      icon={isSaved ? 'heart' : 'heart-outline'}
      tone={isSaved ? savedTone : undefined}
      label={
        isSaved
          ? t('discover.saved.unsave', { name: gym.name })
          : t('discover.saved.save', { name: gym.name })
      }
      {...buttonProps}
    />
  );
}
