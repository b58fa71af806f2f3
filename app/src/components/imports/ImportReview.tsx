import { useState, type ReactElement } from 'react';
import type { ImportKind, ImportReport } from '@school-hr/core/contract/imports';
import { plural } from '@school-hr/core/rules/format';
import type { PickedFile } from '../../platform/types';
import { asFailure, type Failure } from '../../services/failure';
import { commitImport, useImportPreview, type Answers } from '../../services/imports';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Callout from '../common/Callout';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Pills from '../common/Pills';
import Screen from '../common/Screen';
import Spinner from '../common/Spinner';
import Text from '../common/Text';
import SaveFailure from '../form/SaveFailure';
import ColumnMatching from './ColumnMatching';
import HolidayTicks from './HolidayTicks';
import { KIND_LOOKS } from './kinds';
import PreviewRows from './PreviewRows';
import QuestionCard from './QuestionCard';
import RowProblems from './RowProblems';

interface Props {
  kind: ImportKind;
  file: PickedFile;
  onChangeFile(): Promise<void>;
  /** Without a report, the user gave up. */
  onFinish(report?: ImportReport): void;
}

/** Until every cell has been read, a preview would leave rows out. */
function isFullyRead({ problemCount, questions }: ImportReport, answers: Answers): boolean {
  return (
    problemCount === 0 &&
    questions.every(({ option }) => option === 'salaryFrom' || answers[option])
  );
}

function obstacleIn(report: ImportReport, answers: Answers): string | null {
  if (report.problemCount > 0) {
    return `Put ${plural(report.problemCount, 'problem')} right first.`;
  }
  if (report.questions.some(({ option }) => !answers[option])) {
    return 'Answer the question above first.';
  }
  return report.added + report.changed === 0 ? 'This file changes nothing.' : null;
}

export default function ImportReview({ kind, file, onChangeFile, onFinish }: Props): ReactElement {
  const [answers, setAnswers] = useState<Answers>({});
  const [saveFailure, setSaveFailure] = useState<Failure>();
  const { report, failure, isCurrent } = useImportPreview(kind, file.bytes, answers);
  const answer = (more: Answers): void => setAnswers(given => ({ ...given, ...more }));
  const obstacle = report && obstacleIn(report, answers);
  const isReady = report && !obstacle && !failure;

  async function save(): Promise<void> {
    setSaveFailure(undefined);
    await commitImport(kind, file.bytes, answers).then(onFinish, error =>
      setSaveFailure(asFailure(error)),
    );
  }

  const footer = (
    <>
      <SaveFailure failure={saveFailure} />
      {obstacle ? (
        <Text tone="quiet" align="center" aria-live="polite">
          {obstacle}
        </Text>
      ) : null}
      <ButtonRow>
        <Button label="Cancel" look="plain" onPress={() => onFinish()} />
        <Button
          label={isReady ? `Import ${plural(report.added + report.changed, 'row')}` : 'Import'}
          busy={!isCurrent}
          disabled={!isReady}
          onPress={save}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen title={KIND_LOOKS[kind].title} footer={footer}>
      <ListRow
        title={file.name}
        details={['Nothing is saved yet']}
        leading={<IconDisc icon="document-text-outline" />}
        trailing={<Button label="Change file" look="link" size="small" onPress={onChangeFile} />}
      />
      {failure && (
        <Callout
          tone="red"
          title={failure.headline('This file was not read')}
          text={failure.message}
        >
          {failure.isOffline && (
            <Button label="Try again" look="plain" size="small" onPress={() => answer({})} />
          )}
        </Callout>
      )}
      {!report && !failure && <Spinner />}
      {report && (
        <>
          {report.sheets.length > 1 && (
            <Pills
              label="Sheet or year"
              layout="wrap"
              options={report.sheets.map(value => ({ value, label: value }))}
              value={answers.sheet ?? report.sheet}
              onChange={sheet => setAnswers({ sheet })}
            />
          )}
          {report.questions.map(question => (
            <QuestionCard
              key={question.option}
              question={question}
              answers={answers}
              onAnswer={answer}
            />
          ))}
          <RowProblems report={report} />
          <ColumnMatching report={report} answers={answers} onAnswer={answer} />
          {isFullyRead(report, answers) && (
            <>
              {report.notes.map(note => (
                <Callout key={note} text={note} />
              ))}
              {kind === 'holidays' ? (
                <HolidayTicks
                  rows={report.rows}
                  ticked={answers.ticked}
                  onChange={ticked => answer({ ticked })}
                />
              ) : (
                <PreviewRows report={report} />
              )}
            </>
          )}
        </>
      )}
    </Screen>
  );
}
