import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Criterion } from '@school-hr/core/contract/cycles';
import { scoreName, SCORES } from '@school-hr/core/rules/evaluation';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Pills from '../common/Pills';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import TextField from '../form/TextField';
import type { ScoreForm } from './scoreForm';

const OPTIONS = SCORES.map((value: number) => ({ value, label: String(value) }));

interface Props {
  form: ScoreForm;
  criterion: Criterion;
  index: number;
}

export default function CriterionScore({ form, criterion, index }: Props): ReactElement {
  const { name, weight, levels } = criterion;
  const { field, fieldState } = useController({
    control: form.control,
    name: `scores.${index}.score`,
  });
  const [hadComment] = useState(Boolean(form.getValues(`scores.${index}.comment`)));
  const [isCommenting, setCommenting] = useState(hadComment);
  const [showsGuide, setShowsGuide] = useState(false);
  return (
    <Card>
      <Row gap="none">
        <Stack gap="none" grow>
          <Text kind="cardTitle">{name}</Text>
          <Text kind="caption" tone="quiet">{`Weight ${weight}%`}</Text>
        </Stack>
        {!isCommenting && (
          <IconButton
            icon="chatbox-outline"
            label={`Add a comment on ${name}`}
            onPress={() => setCommenting(true)}
          />
        )}
        <IconButton
          icon={showsGuide ? 'chevron-up' : 'help'}
          label={`What 1 to 5 mean for ${name}`}
          onPress={() => setShowsGuide(!showsGuide)}
        />
      </Row>
      <Pills
        label={name}
        layout="equal"
        options={OPTIONS}
        value={field.value ?? undefined}
        onChange={field.onChange}
      />
      {fieldState.error && (
        <Text kind="caption" tone="red" role="alert">
          {fieldState.error.message}
        </Text>
      )}
      {SCORES.filter(score => showsGuide || score === field.value).map(score => (
        <Text key={score} tone="quiet">
          <Text
            kind="row"
            tone={score === field.value ? 'blue' : undefined}
          >{`${score} · ${scoreName(score)}  `}</Text>
          {levels?.[score - 1]}
        </Text>
      ))}
      {isCommenting && (
        <TextField
          form={form}
          name={`scores.${index}.comment`}
          kind="prose"
          label={`Comment on ${name}`}
          autoFocus={!hadComment}
        />
      )}
    </Card>
  );
}
