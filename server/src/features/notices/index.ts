import { noticeRoutes } from '@school-hr/core/contract/notices';
import { branchInView } from '../../access/scope';
import { invalid } from '../../errors';
import type { Feature } from '../../feature';
import { endpoint } from '../../http/endpoint';
import { countRecipients } from './audience';
import { listNotices, readNotice } from './board';
import { editNotice, postNotice, removeNotice } from './posting';

export const notices: Feature = {
  endpoints: [
    endpoint(noticeRoutes.list, listNotices),
    endpoint(noticeRoutes.reach, async (work, { audience, branchId }) =>
      countRecipients(work, { audience, branchId: await branchInView(work, branchId) }),
    ),
    endpoint(noticeRoutes.post, postNotice),
    endpoint(noticeRoutes.get, (work, { id }) => readNotice(work, id)),
    endpoint(noticeRoutes.edit, editNotice),
    endpoint(noticeRoutes.remove, (work, { id }) => removeNotice(work, id).then(() => ({}))),
  ],
  constraints: { notices_name_a_branch: invalid('branchId', 'Choose the branch.') },
};
