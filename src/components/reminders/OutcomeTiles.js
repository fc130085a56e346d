// The sent, skipped and failed counts. Pressing a tile selects its status.
import { useTranslation } from 'react-i18next';
import { Row, StatTile } from '..';
import { STATUS_TONES } from '../../constants/reminders';
import { useFormat } from '../../hooks/useFormat';
import { DELIVERY_OUTCOMES } from '../../services/backend/reminders';

const OUTCOME_ICONS = {
  sent: 'checkmark-circle',
  skipped: 'play-skip-forward-circle',
  failed: 'alert-circle',
};

export default function OutcomeTiles({ counts, selectedStatus, onSelect }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  return (
    <Row align="stretch">
      {DELIVERY_OUTCOMES.map((status) => (
        <StatTile
          key={status}
          icon={OUTCOME_ICONS[status]}
          tone={STATUS_TONES[status]}
          value={counts ? formatNumber(counts[`${status}Count`]) : '–'}
          label={t(`reminders.outcomes.${status}`)}
          isSelected={selectedStatus === undefined ? undefined : status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </Row>
  );
}
