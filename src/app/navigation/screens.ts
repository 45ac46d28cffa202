import type {Role} from '@leadline/domain';
import type {ComponentType} from 'react';
import {authScreens} from '../../features/auth';
import {cardScreens} from '../../features/cards';
import {expenseScreens} from '../../features/expenses';
import {homeScreens} from '../../features/home';
import {profileScreens} from '../../features/profile';
import {projectScreens} from '../../features/projects';
import {reportScreens} from '../../features/reports';
import {syncScreens} from '../../features/sync';
import {timesheetScreens} from '../../features/timesheets';
import {userScreens} from '../../features/users';
import type {IconName} from '../../shared/components';
import type {Routes} from '../../shared/navigation';

export const SCREENS: Record<keyof Routes, ComponentType> = {
  ...authScreens,
  ...cardScreens,
  ...expenseScreens,
  ...homeScreens,
  ...profileScreens,
  ...projectScreens,
  ...reportScreens,
  ...syncScreens,
  ...timesheetScreens,
  ...userScreens,
};

export const TAB_ICONS = {
  Home: 'home',
  Projects: 'ferry',
  Expenses: 'receipt-text',
  Timesheets: 'file-sign',
  Cards: 'credit-card',
  Users: 'account-group',
  Profile: 'account-circle',
} satisfies Partial<Record<keyof Routes, IconName>>;

const PROJECT_STAFF_TABS = ['Home', 'Projects', 'Expenses', 'Timesheets', 'Profile'] as const;
const ADMIN_TABS = ['Home', 'Expenses', 'Cards', 'Users', 'Profile'] as const;

export const getRoleTabs = (role: Role) => (role === 'admin' ? ADMIN_TABS : PROJECT_STAFF_TABS);
