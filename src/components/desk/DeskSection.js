// A titled card of rows on Today, with a one-line empty state.
import { Card, QueryState, RowGroup, SectionHeader, SkeletonList, Text } from '..';

export default function DeskSection({ title, action, query, emptyMessage, renderRow }) {
  return (
    <>
      <SectionHeader title={title} action={query.status === 'ready' ? action : undefined} />
      {query.status === 'empty' ? (
        <Card>
          <Text tone="secondary">{emptyMessage}</Text>
        </Card>
      ) : (
        <QueryState isInline query={query} skeleton={<SkeletonList rowCount={2} />}>
          <RowGroup>{query.data.map(renderRow)}</RowGroup>
        </QueryState>
      )}
    </>
  );
}
