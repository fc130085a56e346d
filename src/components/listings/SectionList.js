// The listing's sections, each with a summary of what it holds.
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, RowGroup } from '..';
import { getRangesForDate } from '../../../functions/domain/hours';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useFormat } from '../../hooks/useFormat';
import { useHoursText } from '../../hooks/useHoursText';
import { useToday } from '../../hooks/useNow';
import { SECTION_ICONS } from './sectionIcons';

const PAYOUT_TONES = { pending: 'warning', active: 'success', restricted: 'danger' };

function describeContact(t, { formatPhone, joinDetails }, { phone, showPhone, website, countryCode }) {
  const phoneText =
    phone && (showPhone ? formatPhone(phone, countryCode) : t('listings.summary.phoneHidden'));
  const websiteText = website?.replace(/^https?:\/\/(www\.)?/, '');
  return joinDetails([phoneText, websiteText]);
}

function PaymentsRow({ payoutStatus, onPress }) {
  const { t } = useTranslation();
  const tone = PAYOUT_TONES[payoutStatus];

  return (
    <ListRow
      icon={SECTION_ICONS.payments}
      title={tone ? t('listings.sections.payments') : t('listings.payouts.request')}
      hint={t(`listings.payouts.hints.${payoutStatus}`)}
      trailing={tone && <Badge tone={tone} label={t(`listings.payouts.statuses.${payoutStatus}`)} />}
      onPress={onPress}
    />
  );
}

/** `draft` and `plans` are null until they have loaded. */
export default function SectionList({ gym, draft, plans, onOpenSection }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatRanges } = useHoursText();
  const capabilities = useCapabilities();
  const today = useToday(gym.timeZone);
  const todayText = t('listings.summary.today', { hours: formatRanges(getRangesForDate(gym, today)) });
  const summaries = {
    basics: t(`listings.gymTypes.${gym.gymType}`),
    location: gym.address,
    hours: gym.hours.length > 0 ? todayText : gym.hoursNote,
    amenities: gym.amenities.length > 0 && t('listings.summary.amenities', { count: gym.amenities.length }),
    contact: describeContact(t, format, draft ?? gym),
    houseRules: gym.houseRules?.split('\n')[0],
    plans: plans ? t('listings.summary.plans', { count: plans.length }) : t('common.moreHints.Plans'),
    currency: gym.currency,
  };

  const renderRow = (section) => (
    <ListRow
      key={section}
      icon={SECTION_ICONS[section]}
      title={t(`listings.sections.${section}`)}
      hint={summaries[section] || t('listings.summary.empty')}
      maxLines={2}
      onPress={() => onOpenSection(section)}
    />
  );

  return (
    <>
      <RowGroup>
        {['basics', 'location', 'hours', 'amenities', 'contact', 'houseRules'].map(renderRow)}
      </RowGroup>
      <RowGroup>
        {['plans', 'currency'].map(renderRow)}
        {capabilities.payments && (
          <PaymentsRow payoutStatus={gym.payoutStatus} onPress={() => onOpenSection('payments')} />
        )}
      </RowGroup>
    </>
  );
}
