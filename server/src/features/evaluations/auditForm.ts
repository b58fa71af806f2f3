import { audit } from '../../work/audit';
import type { Work } from '../../work/work';
import type { Form } from './forms';

/** An Admin reads the trail about themselves too, so it never holds a score, a comment or a reason. */
export function auditForm(
  work: Work,
  verb: string,
  form: Pick<Form, 'id' | 'userId' | 'cycleName'>,
): void {
  audit(work, {
    action: `evaluation.${verb}`,
    recordId: form.id,
    subjectId: form.userId,
    after: { cycle: form.cycleName },
  });
}
