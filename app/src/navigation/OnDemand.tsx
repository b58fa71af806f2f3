import { memo, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { Importer } from './screen';

const imported = new Map<unknown, ComponentType>();

interface Props {
  load: Importer<object>;
  props?: object;
  meanwhile?: ReactNode;
}

/** Imports a component and draws it. `Suspense` would hold it back for at least 300 ms. */
function OnDemand({ load, props, meanwhile }: Props): ReactNode {
  const [Body, setBody] = useState(() => imported.get(load));
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    load().then(({ default: component }) => {
      imported.set(load, component);
      setBody(() => component);
    }, setError);
  }, [load]);
  if (error) {
    throw error;
  }
  return Body ? <Body {...props} /> : meanwhile;
}

export default memo(OnDemand);
