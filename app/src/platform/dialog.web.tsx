import Button from '../components/common/Button';
import ButtonRow from '../components/common/ButtonRow';
import Sheet from '../components/common/Sheet';
import Text from '../components/common/Text';
import { dialogLayer } from './layers.web';
import type { Question } from './types';

export function ask({ title, message, action, destructive }: Question): Promise<boolean> {
  return new Promise(resolve => {
    const answer = (accepted: boolean): void => {
      dialogLayer.show(null);
      resolve(accepted);
    };
    const buttons = (
      <ButtonRow>
        <Button label={action ? 'Cancel' : 'OK'} look="plain" onPress={() => answer(false)} />
        {action ? (
          <Button label={action} tone={destructive ? 'red' : 'blue'} onPress={() => answer(true)} />
        ) : null}
      </ButtonRow>
    );
    dialogLayer.show(
      <Sheet title={title} footer={buttons} onClose={() => answer(false)}>
        <Text>{message}</Text>
      </Sheet>,
    );
  });
}
