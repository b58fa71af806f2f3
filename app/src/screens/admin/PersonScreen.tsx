import type { ReactElement } from 'react';
import Screen from '../../components/common/Screen';
import PersonDetail from '../../components/people/PersonDetail';
import { goBack } from '../../navigation/go';

export default function PersonScreen({ id }: { id: string }): ReactElement {
  return (
    <Screen title="Employee">
      <PersonDetail id={id} onDeleted={goBack} />
    </Screen>
  );
}
