import type { ReactElement } from 'react';
import type { Query } from '../../services/queries';
import AccessDenied from './AccessDenied';
import Button from './Button';
import Placeholder from './Placeholder';
import Spinner from './Spinner';

/** A query with nothing to show yet: loading, offline, denied, gone or failed. */
export default function Awaiting({
  query: { failure, refetch },
}: {
  query: Query<unknown>;
}): ReactElement {
  if (!failure) {
    return <Spinner />;
  }
  if (failure.status === 403) {
    return <AccessDenied reason={failure.message} />;
  }
  if (failure.status === 404) {
    return <Placeholder icon="help-circle-outline" title="Not found" hint={failure.message} />;
  }
  return (
    <Placeholder
      icon={failure.isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="red"
      title={failure.headline('This did not load')}
      hint={failure.message}
      action={<Button label="Try again" icon="refresh" look="tinted" onPress={refetch} />}
    />
  );
}
