// Android cannot read an AsyncStorage entry over 2 MB, and a character takes up to 3 bytes.
export const MAX_STORED_CHARACTERS = 600_000;

// However much is browsed later, the pass and the lists that lead to other stored data must open offline.
function getPriority({ queryKey }) {
  if (queryKey.includes('memberMemberships')) return 2;
  return queryKey.includes('savedGyms') || queryKey.includes('threads') ? 1 : 0;
}

/** Serializes a persisted query client: the queries that fit the budget, by priority and then newest first. */
export function serializeWithinBudget(persistedClient) {
  const rankedQueries = [...persistedClient.clientState.queries].sort(
    (first, second) =>
      getPriority(second) - getPriority(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of rankedQueries) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_STORED_CHARACTERS) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}
