import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** Returns each filter's label: its name while it is off, and what it asks for while it is on. */
export function useFilterLabels({ maxPrice, gymTypes, amenities }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  function formatChoices(name, labels) {
    if (labels.length > 1) return t('discover.filters.withCount', { name, number: labels.length });
    return labels[0] ?? name;
  }

  function formatMaxPrice({ amountMinor, currency, basis }) {
    return t(`discover.filters.upTo.${basis}`, {
      price: formatMoney(amountMinor, currency, { trimZeros: true }),
    });
  }

  return {
    isOpenNow: t('discover.filters.isOpenNow'),
    maxPrice: maxPrice ? formatMaxPrice(maxPrice) : t('discover.filters.maxPrice'),
    amenities: formatChoices(
      t('discover.filters.amenities'),
      amenities.map((id) => t(`listings.amenities.${id}`)),
    ),
    gymTypes: formatChoices(
      t('discover.filters.gymTypes'),
      gymTypes.map((id) => t(`listings.gymTypes.${id}`)),
    ),
  };
}
