import { useState, type ReactElement } from 'react';
import type { Participant } from '@school-hr/core/contract/cycles';
import { go } from '../../navigation/go';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import Section from '../common/Section';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import { postOf, stageLook, UNSUBMITTED } from './looks';
import NameEvaluatorSheet from './NameEvaluatorSheet';
import Standing from './Standing';

interface Props {
  cycleId: string;
  person: Participant;
  onClose(): void;
}

export default function ParticipantSheet({ cycleId, person, onClose }: Props): ReactElement {
  const [isNaming, setNaming] = useState(false);
  if (isNaming) {
    return <NameEvaluatorSheet cycleId={cycleId} person={person} onClose={onClose} />;
  }
  function openForm(id: string): void {
    onClose();
    go('Evaluation', { id });
  }
  function score(): void {
    onClose();
    go('Score', { cycleId, employeeId: person.id });
  }
  const footer = person.may.nameEvaluator && (
    <ButtonRow>
      <Button label="Name evaluator" look="tinted" onPress={() => setNaming(true)} />
      {person.may.score && <Button label="Score" onPress={score} />}
    </ButtonRow>
  );
  return (
    <Sheet title={person.name} footer={footer} onClose={onClose}>
      <Row>
        <Text tone="quiet" grow>
          {postOf(person)}
        </Text>
        <Standing total={person.total} badge={stageLook(person.stage)} />
      </Row>
      <Section title="Forms">
        {person.forms.map(({ id, evaluatorName, isSelf, submitted, total }) => (
          <ListRow
            key={id}
            title={isSelf ? 'Self-review' : evaluatorName}
            leading={<Avatar name={evaluatorName} />}
            trailing={<Standing total={total} badge={submitted ? undefined : UNSUBMITTED} />}
            onPress={() => openForm(id)}
          />
        ))}
        {person.forms.every(form => form.isSelf) && (
          <Text tone="quiet">Nobody has begun a form or been named as evaluator.</Text>
        )}
      </Section>
    </Sheet>
  );
}
