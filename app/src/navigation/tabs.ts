import type { Profile } from '@school-hr/core/contract/accounts';
import type { Role } from '@school-hr/core/contract/actions';
import type { IconName } from '../components/common/Icon';
import { mayOpen, MENU_SECTIONS } from './screen';
import { SCREEN_NAMES, screens, type ScreenName } from './screens';

type Outlined<Name> = Name extends `${infer Filled}-outline` ? Filled : never;

export interface Tab {
  name: ScreenName;
  label: string;
  icon: Outlined<IconName>;
}

const ADMIN_TABS: Tab[] = [
  { name: 'Dashboard', label: 'Dashboard', icon: 'grid' },
  { name: 'People', label: 'People', icon: 'people' },
  { name: 'Approvals', label: 'Approvals', icon: 'checkmark-done-circle' },
  { name: 'Payroll', label: 'Payroll', icon: 'wallet' },
  { name: 'More', label: 'More', icon: 'ellipsis-horizontal-circle' },
];

export const TABS: Record<Role, Tab[]> = {
  admin: ADMIN_TABS,
  branch_admin: ADMIN_TABS,
  teacher: [
    { name: 'Home', label: 'Home', icon: 'home' },
    { name: 'MyAttendance', label: 'Attendance', icon: 'calendar' },
    { name: 'Leave', label: 'Leave', icon: 'airplane' },
    { name: 'Payslips', label: 'Payslips', icon: 'wallet' },
    { name: 'More', label: 'More', icon: 'ellipsis-horizontal-circle' },
  ],
  student: [
    { name: 'StudentHome', label: 'Home', icon: 'home' },
    { name: 'StudentAttendance', label: 'Attendance', icon: 'calendar' },
    { name: 'Notices', label: 'Notices', icon: 'megaphone' },
  ],
};

interface MenuSection {
  title: string;
  lines: { name: ScreenName; label: string; icon: IconName }[];
}

/** The listed screens that this user may open and has no tab for. */
export function menuFor(profile: Profile): MenuSection[] {
  const lines = SCREEN_NAMES.flatMap(name => {
    const entry = screens[name];
    const isTab = TABS[profile.role].some(tab => tab.name === name);
    return entry.menu && !isTab && mayOpen(entry, profile) ? [{ name, ...entry.menu }] : [];
  });
  return MENU_SECTIONS.map(title => ({
    title,
    lines: lines.filter(line => line.section === title),
  })).filter(section => section.lines.length > 0);
}

/** The listed screen whose address this one's lies under. Not in My work: it may show someone else's. */
export function parentOf(inner: ScreenName, profile: Profile): ScreenName | undefined {
  const lines = menuFor(profile).flatMap(section =>
    section.title === 'My work' ? [] : section.lines,
  );
  return [...TABS[profile.role], ...lines].find(({ name }) =>
    screens[inner].path.startsWith(`${screens[name].path}/`),
  )?.name;
}
