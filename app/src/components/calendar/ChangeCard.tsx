import type { ReactElement } from 'react';
import { formatDate } from '@school-hr/core/rules/format';
import type { Dated } from '@school-hr/core/rules/timeline';
import { ask } from '../../platform/dialog';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import type { Aspect } from './aspects';

export interface Change<Entry> {
  aspect: Aspect<Entry>;
  before: Entry;
  after: Entry;
}

export default function ChangeCard<Entry extends Dated>({
  aspect,
  before,
  after,
  onUndo,
}: Change<Entry> & { onUndo?(): Promise<unknown> }): ReactElement {
  const title = `${aspect.title} from ${formatDate(after.startsOn)}`;
  async function undo(): Promise<void> {
    const message = `${title} goes back to: ${aspect.describe(before)}.`;
    if (await ask({ title: 'Undo this change?', message, action: 'Undo change' })) {
      await onUndo?.();
    }
  }
  return (
    <Card>
      <Row>
        <Stack gap="xs" grow>
          <Text kind="row">{title}</Text>
          <Text>{aspect.describe(after)}</Text>
          <Text kind="caption" tone="quiet">{`Before: ${aspect.describe(before)}`}</Text>
        </Stack>
        {onUndo && <Button label="Undo" look="tinted" size="small" onPress={undo} />}
      </Row>
    </Card>
  );
}
