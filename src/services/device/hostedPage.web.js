// Browsers block a pop-up that follows a request, so the tab itself goes to the provider's page.

/** Resolves to undefined: the outcome arrives in the link with which the provider reopens the app. */
export async function openHostedPage(url) {
  window.location.assign(url);
}

export function isPendingReturnLink() {
  return false;
}
