import type { ComponentType } from 'react';
import type { Profile } from '@school-hr/core/contract/accounts';
import type { Action } from '@school-hr/core/contract/actions';
import type { IconName } from '../components/common/Icon';

export const MENU_SECTIONS = ['My work', 'School', 'Settings', 'Account'] as const;

interface Listing {
  /** Its address on the web. Parameters that are not in the path travel in the query. */
  path: string;
  /** Who may open it: those who may take this action, or who pass this test. */
  allow: Action | ((profile: Profile) => boolean);
  /** Its line in More and in the sidebar, for roles that do not have it as a tab. */
  menu?: { section: (typeof MENU_SECTIONS)[number]; label: string; icon: IconName };
  /** Its line in an employee's details, which opens it with `employeeId`. */
  ofEmployee?: { label: string; icon: IconName };
}

export type Importer<Params> = () => Promise<{ default: ComponentType<Params> }>;

export interface ScreenEntry<Params> extends Listing {
  load: Importer<Params>;
}

/** A screen, loaded when first opened. Its props are its parameters, and so are all strings. */
export function screen<Params extends object>(
  load: Importer<Params>,
  listing: Listing,
): ScreenEntry<Params> {
  return { ...listing, load };
}

export const isEmployee = (profile: Profile): boolean => profile.employeeId !== null;

export function mayOpen({ allow }: Listing, profile: Profile): boolean {
  return typeof allow === 'function' ? allow(profile) : allow in profile.can;
}
