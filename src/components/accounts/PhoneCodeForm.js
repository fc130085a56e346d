// Proves that the user has a phone: the number (unless `knownPhone` is given), then the code sent to it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, SubmitButton, Text, TextField, TextLink } from '..';
import {
  CODE_LENGTH,
  extractCode,
  RESEND_DELAY_SECONDS,
} from '../../../functions/domain/accounts/phoneCodes';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useFormat } from '../../hooks/useFormat';
import PhoneNumberForm from './PhoneNumberForm';

/** `verifyCode` is an action for useAction(), called with `{ phone, code }`. */
export default function PhoneCodeForm({ knownPhone, submitLabel, verifyCode, onVerified }) {
  const { t } = useTranslation();
  const { language, formatPhone } = useFormat();
  const [phone, setPhone] = useState(null);
  const [code, setCode] = useState('');
  const { secondsLeft, startCountdown } = useCountdown();
  const request = useAction('requestPhoneCode');
  const verification = useAction(verifyCode);

  async function sendCode(recipient) {
    verification.reset();
    const { ok } = await request.run({ phone: recipient, language });
    if (!ok) return;
    setPhone(recipient);
    setCode('');
    startCountdown(RESEND_DELAY_SECONDS);
  }

  async function submitCode(enteredCode) {
    request.reset();
    const { ok } = await verification.run({ phone, code: enteredCode });
    if (ok) onVerified?.();
  }

  function changeCode(text) {
    const enteredCode = extractCode(text);
    setCode(enteredCode);
    if (enteredCode !== code && enteredCode.length === CODE_LENGTH) submitCode(enteredCode);
  }

  if (!phone && !knownPhone) return <PhoneNumberForm action={request} onSubmit={sendCode} />;
  if (!phone) {
    return (
      <Column>
        <Text variant="heading">{formatPhone(knownPhone)}</Text>
        <SubmitButton
          action={request}
          label={t('accounts.phone.sendCode')}
          onPress={() => sendCode(knownPhone)}
        />
      </Column>
    );
  }

  return (
    <Column>
      <Text tone="secondary">{t('accounts.phone.sentTo', { phone: formatPhone(phone) })}</Text>
      <TextField
        label={t('accounts.fields.code')}
        error={verification.errorMessage ?? request.errorMessage}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChange={changeCode}
      />
      <Button
        label={submitLabel}
        size="large"
        isBusy={verification.isBusy}
        onPress={() => submitCode(code)}
      />
      <Row justify="space-between" isWrapping>
        {secondsLeft > 0 ? (
          <Text variant="caption" tone="secondary">
            {t('accounts.phone.resendIn', { seconds: secondsLeft })}
          </Text>
        ) : (
          <TextLink label={t('accounts.phone.resend')} onPress={() => sendCode(phone)} />
        )}
        {!knownPhone && <TextLink label={t('accounts.phone.changeNumber')} onPress={() => setPhone(null)} />}
      </Row>
    </Column>
  );
}
