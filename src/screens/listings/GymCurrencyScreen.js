// Changes the gym's currency, which asks for new prices and is locked from the first membership.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryState, Screen, SelectField, showToast } from '../../components';
import RepriceSheet from '../../components/plans/RepriceSheet';
import { useFetch } from '../../hooks/useFetch';
import { useGoBack } from '../../hooks/useGoBack';
import { useOwnerGym } from '../../hooks/useOwnerGym';
import { getCurrencyChangeQuery } from '../../services/backend/listings';
import { listCurrencyOptions } from '../../utils/regionOptions';

export default function GymCurrencyScreen() {
  const { t } = useTranslation();
  const gym = useOwnerGym();
  const goBack = useGoBack();
  const query = useFetch(getCurrencyChangeQuery(gym.id));
  const [newCurrency, setNewCurrency] = useState(null);

  function selectCurrency(currency) {
    if (currency !== gym.currency) setNewCurrency(currency);
  }

  function finishChange() {
    showToast(t('plans.currency.changed', { currency: newCurrency }));
    setNewCurrency(null);
    goBack();
  }

  return (
    <Screen title={t('listings.sections.currency')}>
      {/* A cached answer may predate a new plan or the first membership. */}
      <QueryState query={query.isFetching && !newCurrency ? { status: 'loading' } : query}>
        {({ isLocked, plans }) => (
          <>
            <SelectField
              label={t('plans.currency.field')}
              options={listCurrencyOptions()}
              value={gym.currency}
              onChange={selectCurrency}
              isDisabled={isLocked}
            />
            <Notice
              tone={isLocked ? 'neutral' : 'info'}
              icon={isLocked ? 'lock-closed' : undefined}
              message={isLocked ? t('errors.currency_locked') : t('plans.currency.hint')}
            />
            {newCurrency && (
              <RepriceSheet
                currency={newCurrency}
                plans={plans}
                onChanged={finishChange}
                onClose={() => setNewCurrency(null)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
