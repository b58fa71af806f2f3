import { useState, type ReactElement } from 'react';
import {
  IMPORT_KINDS,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportReport,
} from '@school-hr/core/contract/imports';
import { formatCount } from '@school-hr/core/rules/format';
import Button from '../../components/common/Button';
import Callout from '../../components/common/Callout';
import Card from '../../components/common/Card';
import Pills from '../../components/common/Pills';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import FormatButtons from '../../components/imports/FormatButtons';
import ImportReview from '../../components/imports/ImportReview';
import { KIND_LOOKS } from '../../components/imports/kinds';
import { useSetParams } from '../../navigation/go';
import { pickFile } from '../../platform/pickFile';
import type { PickedFile } from '../../platform/types';
import { downloadTemplate } from '../../services/imports';
import { newId } from '../../utils/newId';

interface Params {
  kind?: ImportKind;
}

const KINDS = IMPORT_KINDS.map(value => ({ value, label: KIND_LOOKS[value].label }));
const { megabytes, rows } = IMPORT_LIMITS;

export default function ImportScreen(params: Params): ReactElement {
  const kind = IMPORT_KINDS.find(known => known === params.kind) ?? 'people';
  const setParams = useSetParams<Params>();
  const [file, setFile] = useState<PickedFile & { id: string }>();
  const [done, setDone] = useState<ImportReport & { kind: ImportKind }>();
  const { title, needs, result } = KIND_LOOKS[kind];

  async function chooseFile(): Promise<void> {
    const picked = await pickFile([
      '.csv',
      '.tsv',
      '.txt',
      '.xlsx',
      ...(kind === 'holidays' ? ['.ics'] : []),
    ]);
    if (picked && picked.bytes.size > megabytes * 2 ** 20) {
      throw new Error(`That file is over the limit of ${megabytes} MB. Divide it.`);
    }
    if (picked) {
      setDone(undefined);
      setFile({ ...picked, id: newId() });
    }
  }

  function finish(report?: ImportReport): void {
    setDone(report && { ...report, kind });
    setFile(undefined);
  }

  if (file) {
    return (
      <ImportReview
        key={file.id}
        kind={kind}
        file={file}
        onChangeFile={chooseFile}
        onFinish={finish}
      />
    );
  }
  return (
    <Screen title="Import">
      <Pills
        label="What to import"
        layout="wrap"
        options={KINDS}
        value={kind}
        onChange={chosen => setParams({ kind: chosen })}
      />
      {done?.kind === kind && (
        <Callout
          tone="emerald"
          icon="checkmark-circle"
          title="Imported"
          text={`${formatCount(done.added)} added, ${formatCount(done.changed)} changed, ${formatCount(done.unchanged)} left alone.`}
        >
          <Button tone="emerald" size="small" {...result} />
        </Callout>
      )}
      <Card title={title}>
        <Text>{needs}</Text>
        <Button label="Choose a file" icon="document-outline" onPress={chooseFile} />
        <Text kind="caption" tone="quiet">
          Excel or CSV, up to {megabytes} MB and {formatCount(rows)} rows. You see every change
          before anything is saved.
        </Text>
      </Card>
      <Card title="No sheet yet?">
        <Text>Download a template, fill it in and choose it above.</Text>
        <FormatButtons download={format => downloadTemplate({ kind, format })} />
      </Card>
    </Screen>
  );
}
