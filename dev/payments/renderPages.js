// The fake provider's hosted pages.
import escapeHtml from 'escape-html';
import { formatMoney } from '../../functions/domain/money.js';
import { TEST_CARDS } from './createFakeProvider.js';

export const ONBOARDING_OUTCOMES = [
  { value: 'active', title: 'Approve the account', hint: 'Payouts become active' },
  { value: 'pending', title: 'Keep it under review', hint: 'Payouts stay pending' },
  { value: 'restricted', title: 'Ask for more documents', hint: 'Payouts become restricted' },
];

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; padding: 16px;
    font: 16px/1.4 system-ui, sans-serif; color: #111827; background: #eef0f5; }
  main { width: 100%; max-width: 420px; padding: 24px; border-radius: 20px; background: #fff;
    box-shadow: 0 12px 40px #11182722; }
  mark { padding: 4px 10px; border-radius: 99px; font-size: 12px; font-weight: 700; color: #78350f; background: #fde68a; }
  h1 { margin: 16px 0 0; font-size: 32px; }
  p, small { margin: 0; color: #4b5563; }
  fieldset { display: grid; gap: 8px; margin: 20px 0; padding: 0; border: 0; }
  legend { margin-bottom: 8px; padding: 0; font-size: 14px; font-weight: 600; }
  label { display: flex; gap: 12px; align-items: center; padding: 12px; border: 2px solid #e5e7eb; border-radius: 12px; }
  label:has(:checked) { border-color: #1d4ed8; background: #eff6ff; }
  label span { display: grid; font-weight: 600; }
  small { font-weight: 400; font-variant-numeric: tabular-nums; }
  button, a { display: block; width: 100%; padding: 14px; border: 0; border-radius: 12px; font: inherit;
    font-weight: 700; text-align: center; color: #1d4ed8; }
  button { color: #fff; background: #1d4ed8; cursor: pointer; }`;

function renderPage({ title, subtitle, content, exitUrl, exitLabel }) {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><link rel="icon" href="data:,">
    <meta name="viewport" content="width=device-width, initial-scale=1"><title>Test payments</title>
    <style>${STYLES}</style>
    <main>
      <mark>TEST · no money moves</mark><h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p>
      ${content}<a href="${escapeHtml(exitUrl)}">${exitLabel}</a>
    </main>`;
}

function renderChoiceForm(legend, choices, submitLabel) {
  const inputs = choices.map(
    ({ value, title, hint }, index) =>
      `<label><input type="radio" name="choice" value="${value}" ${index === 0 ? 'checked' : ''}>
        <span>${title}<small>${hint}</small></span></label>`,
  );
  return `<form method="post"><fieldset><legend>${legend}</legend>${inputs.join('')}</fieldset>
    <button>${escapeHtml(submitLabel)}</button></form>`;
}

export function renderPaymentPage({ status, amountMinor, currency, description, returnUrl, cancelUrl }) {
  if (status !== 'open') {
    return renderPage({
      title: 'This payment has ended',
      subtitle: description,
      content: '',
      exitUrl: returnUrl,
      exitLabel: 'Back to Gymnook',
    });
  }
  const amount = formatMoney(amountMinor, currency, 'en');
  const choices = TEST_CARDS.map(({ number, label }) => ({ value: number, title: label, hint: number }));
  const content = renderChoiceForm('Pay with a test card that', choices, `Pay ${amount}`);
  return renderPage({
    title: amount,
    subtitle: description,
    content,
    exitUrl: cancelUrl,
    exitLabel: 'Cancel',
  });
}

export function renderOnboardingPage({ currency, returnUrl }) {
  return renderPage({
    title: 'Set up payouts',
    subtitle: `A real provider would verify your business and its ${currency} bank account here.`,
    content: renderChoiceForm('Choose the outcome', ONBOARDING_OUTCOMES, 'Submit'),
    exitUrl: returnUrl,
    exitLabel: 'Finish later',
  });
}
