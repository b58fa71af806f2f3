import type { PickedFile } from './types';

export async function pickFile(extensions: readonly string[]): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: extensions.join(),
  });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  // A copy, so that what is saved is what was previewed even if the file is edited meanwhile.
  return file
    ? { name: file.name, bytes: await new Response(await file.arrayBuffer()).blob() }
    : null;
}
