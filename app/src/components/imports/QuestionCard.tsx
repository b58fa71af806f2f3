import type { ReactElement } from 'react';
import type { ImportQuestion } from '@school-hr/core/contract/imports';
import type { Answers } from '../../services/imports';
import Card from '../common/Card';
import Pills, { type Option } from '../common/Pills';
import Text from '../common/Text';
import DatePicker from '../form/DatePicker';

interface Props {
  question: ImportQuestion;
  answers: Answers;
  onAnswer(answers: Answers): void;
}

const QUESTIONS: Record<ImportQuestion['option'], { title: string; options?: Option<string>[] }> = {
  dateOrder: {
    title: 'How are the dates written?',
    options: [
      { value: 'dmy', label: 'Day first' },
      { value: 'mdy', label: 'Month first' },
    ],
  },
  decimalMark: {
    title: 'How are the numbers written?',
    options: [
      { value: 'point', label: 'Decimal point' },
      { value: 'comma', label: 'Decimal comma' },
    ],
  },
  salaryFrom: { title: 'Some salaries change' },
};

export default function QuestionCard({
  question: { option, message },
  answers,
  onAnswer,
}: Props): ReactElement {
  const { title, options } = QUESTIONS[option];
  const input = {
    value: answers[option],
    onChange: (value: string) => onAnswer({ [option]: value }),
  };
  return (
    <Card title={title} tone={answers[option] ? undefined : 'amber'}>
      <Text>{message}</Text>
      {options ? (
        <Pills label={title} layout="equal" options={options} {...input} />
      ) : (
        <DatePicker label="Paid from" {...input} />
      )}
    </Card>
  );
}
