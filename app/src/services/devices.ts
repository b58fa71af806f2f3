import { deviceRoutes } from '@school-hr/core/contract/devices';
import { defineCommand } from './commands';
import { defineList } from './queries';

export const useDevices = defineList(deviceRoutes.list, 'always');

export const confirmDevice = defineCommand(deviceRoutes.confirm);
export const endDevice = defineCommand(deviceRoutes.end);
export const endOtherDevices = defineCommand(deviceRoutes.endOthers);
