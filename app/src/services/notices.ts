import { noticeRoutes } from '@school-hr/core/contract/notices';
import { defineCommand } from './commands';
import { defineList, defineQuery } from './queries';

export const useNotices = defineList(noticeRoutes.list, 'always');
export const useNotice = defineQuery(noticeRoutes.get, 'always');
export const useNoticeReach = defineQuery(noticeRoutes.reach, 'never');

export const postNotice = defineCommand(noticeRoutes.post);
export const editNotice = defineCommand(noticeRoutes.edit);
export const removeNotice = defineCommand(noticeRoutes.remove);
