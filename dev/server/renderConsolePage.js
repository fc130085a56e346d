import escapeHtml from 'escape-html';

function renderMessage({ channel, sentAt, to, userId, subject, text, payload }) {
  const heading = [new Date(sentAt).toISOString(), channel, to ?? userId, subject ?? payload?.title];
  return `<h3>${escapeHtml(heading.filter(Boolean).join(' · '))}</h3>
    <pre>${escapeHtml(text ?? payload?.body ?? '')}</pre>`;
}

/** The dev server's control page: the clock, the jobs and the outbox, newest message first. */
export function renderConsolePage({ now, jobNames, messages }) {
  const jobButtons = jobNames.map((name) => `<button formaction="/dev/jobs/${name}">${name}</button>`);
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <title>Gymnook dev console</title>
    <style>
      :root { color-scheme: dark light; font-family: system-ui; max-width: 50rem; margin: auto; }
      pre { white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
    <h1>Gymnook dev console</h1>
    <h2>Clock</h2>
    <form method="post" action="/dev/clock">
      <label>ISO time <input name="now" size="28" value="${new Date(now).toISOString()}"></label>
      <button>Set</button>
      <button formaction="/dev/clock/reset">Use real time</button>
    </form>
    <h2>Run a job now</h2>
    <form method="post">${jobButtons.join(' ')}</form>
    <h2>Outbox</h2>
    ${messages.toReversed().map(renderMessage).join('') || '<p>Nothing has been sent.</p>'}`;
}
