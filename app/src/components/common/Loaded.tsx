import type { ReactElement, ReactNode } from 'react';
import type { Query } from '../../services/queries';
import Awaiting from './Awaiting';
import Freshness from './Freshness';

interface Props<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** Draws a query's data, or its loading, error, offline or access-denied state. */
export default function Loaded<Data>({ query, children }: Props<Data>): ReactElement {
  if (query.data === undefined) {
    return <Awaiting query={query} />;
  }
  return (
    <>
      {query.failure && <Freshness query={query} />}
      {children(query.data)}
    </>
  );
}
