// The maximum price, typed or dragged across a histogram of the nearby `gyms`' prices.
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { getComparedPriceMinor } from '../../../functions/domain/discover/gymFilters';
import {
  createMoneyTextSchema,
  formatMoneyInput,
  getCurrencyDecimals,
} from '../../../functions/domain/money';
import { describeIssue } from '../../../functions/domain/schemas';
import { MIN_TARGET } from '../../constants/theme';
import { useDirection, usePalette, useStyles } from '../../hooks/useTheme';
import { translateError } from '../../i18n/translateError';
import { Column, DirectionView, Row, SegmentedControl } from '..';
import MoneyField from '../plans/MoneyField';

const PRICE_BASES = ['anyPlan', 'monthly'];
const SCALE_PERCENTILE = 0.8;
const SCALE_HEADROOM = 1.5;
const BAR_COUNT = 16;
const MAX_BAR_HEIGHT = 48;

function PriceHistogram({ prices, rangeMinor, limitMinor }) {
  const styles = useStyles(createStyles);
  const getBarIndex = (priceMinor) =>
    Math.min(Math.floor((priceMinor / rangeMinor) * BAR_COUNT), BAR_COUNT - 1);
  const bars = Array.from({ length: BAR_COUNT }, (_value, index) =>
    prices.filter((price) => getBarIndex(price) === index),
  );
  const maxCount = Math.max(...bars.map((bar) => bar.length));

  return (
    <Row gap={3} align="flex-end" style={styles.histogram}>
      {bars.map((bar, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            bar.some((price) => price <= limitMinor) && styles.includedBar,
            { height: (bar.length / maxCount) * MAX_BAR_HEIGHT },
          ]}
        />
      ))}
    </Row>
  );
}

export default function PriceFilter({ gyms, currency, value, onChange }) {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const direction = useDirection();
  // `inverted` flips the whole slider on phones, but only its pointer input on the web.
  const trackDirection = Platform.OS === 'web' ? direction : 'ltr';
  const unitMinor = 10 ** getCurrencyDecimals(currency);
  const formatAmount = (amountMinor) =>
    amountMinor % unitMinor === 0
      ? String(amountMinor / unitMinor)
      : formatMoneyInput(amountMinor, currency, i18n.language);
  const [basis, setBasis] = useState(value?.basis ?? 'anyPlan');
  const [text, setText] = useState(value ? formatAmount(value.amountMinor) : '');

  const amountSchema = createMoneyTextSchema(currency, i18n.language);
  const amount = amountSchema.safeParse(text);
  const prices = gyms
    .filter((gym) => gym.currency === currency)
    .map((gym) => getComparedPriceMinor(gym, basis))
    .filter((priceMinor) => priceMinor !== null)
    .sort((first, second) => first - second);
  // The slider's last step means "no limit". A percentile keeps one costly gym from squeezing the scale.
  const highPriceMinor = prices[Math.ceil(prices.length * SCALE_PERCENTILE) - 1] ?? 0;
  const rangeMinor = (Math.ceil((highPriceMinor * SCALE_HEADROOM) / unitMinor) + 1) * unitMinor;
  // The slider counts major units: iOS holds its value in a 32-bit float, which rounds large amounts.
  const formatSliderValue = (amountMajor) =>
    amountMajor * unitMinor < rangeMinor ? String(Math.round(amountMajor)) : '';

  function applyLimit(newText, newBasis) {
    setText(newText);
    setBasis(newBasis);
    const { success, data: amountMinor } = amountSchema.safeParse(newText);
    onChange(success ? { amountMinor, currency, basis: newBasis } : null);
  }

  return (
    <Column>
      <SegmentedControl
        label={t('discover.filters.maxPrice')}
        options={PRICE_BASES.map((option) => ({
          value: option,
          label: t(`discover.filters.basis.${option}`),
        }))}
        value={basis}
        onChange={(newBasis) => applyLimit(text, newBasis)}
      />
      {prices.length > 0 && (
        // Screen readers and keyboards set the same value in the field below.
        <View aria-hidden>
          <PriceHistogram prices={prices} rangeMinor={rangeMinor} limitMinor={amount.data ?? Infinity} />
          <DirectionView direction={trackDirection}>
            <Slider
              key={rangeMinor}
              inverted={direction === 'rtl'}
              maximumValue={rangeMinor / unitMinor}
              step={1}
              value={Math.min(value?.amountMinor ?? rangeMinor, rangeMinor) / unitMinor}
              onValueChange={(amountMinor) => setText(formatSliderValue(amountMinor))}
              onSlidingComplete={(amountMinor) => applyLimit(formatSliderValue(amountMinor), basis)}
              minimumTrackTintColor={palette.accent}
              maximumTrackTintColor={palette.lineStrong}
              thumbTintColor={palette.accentText}
              style={styles.slider}
            />
          </DirectionView>
        </View>
      )}
      <MoneyField
        label={t('discover.filters.maxPriceField')}
        placeholder={t('discover.filters.noLimit')}
        hint={t(`discover.filters.basisHint.${basis}`)}
        error={
          text.trim() && amount.error ? translateError(t, describeIssue(amount.error.issues[0])) : undefined
        }
        currency={currency}
        value={text}
        onChange={(newText) => applyLimit(newText, basis)}
      />
    </Column>
  );
}

const createStyles = (palette) => ({
  histogram: { height: MAX_BAR_HEIGHT, marginBottom: 4 - MIN_TARGET / 2, marginHorizontal: 10 },
  bar: { flex: 1, borderTopStartRadius: 3, borderTopEndRadius: 3, backgroundColor: palette.lineStrong },
  includedBar: { backgroundColor: palette.accent },
  slider: { height: MIN_TARGET },
});
