// Android cannot read an AsyncStorage entry over 2 MB, and a character takes up to 3 bytes.
export const MAX_STORED_CHARACTERS = 600_000;

/** Serializes a persisted query client, keeping the most recently updated queries that fit the budget. */
export function serializeWithinBudget(persistedClient) {
  const newestFirst = [...persistedClient.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_STORED_CHARACTERS) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}
