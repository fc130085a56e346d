// A payment provider's page in the system's browser sheet, so card details never enter the app.
import { parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

let pendingReturnUrl = null;

/** Returns whether `url` ends the open page. Android also delivers that link to the navigator. */
export function isPendingReturnLink(url) {
  return pendingReturnUrl !== null && url.startsWith(pendingReturnUrl);
}

/** Resolves to the `outcome` parameter of the link that ended the page, or 'closed' if it was dismissed. */
export async function openHostedPage(url, returnUrl) {
  pendingReturnUrl = returnUrl;
  try {
    // An ephemeral session spares iOS users a prompt about signing in.
    const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return result.type === 'success' ? parse(result.url).queryParams.outcome : 'closed';
  } finally {
    pendingReturnUrl = null;
  }
}
