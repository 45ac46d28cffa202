import {
  CARD_STEPS,
  isOpenApplication,
  type CardApplication,
  type CardStatus,
  type CardType,
} from '@leadline/domain';
import orderBy from 'lodash/orderBy';
import type {IconName} from '../../shared/components';
import type {Tone} from '../../theme';

export const STATUS_TONES: Record<CardStatus, Tone> = {
  submitted: 'waiting',
  under_review: 'waiting',
  approved: 'info',
  rejected: 'refused',
  issued: 'done',
  cancelled: 'neutral',
};

export const TYPE_ICONS: Record<CardType, IconName> = {
  credit: 'credit-card-outline',
  petrol: 'gas-station-outline',
};

export const STATUS_FILTERS = ['all', 'open', 'closed'] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number];

/** In button order: the primary action is last. */
const ADMIN_STEPS = ['rejected', 'under_review', 'approved', 'issued'] as const;

export type AdminStep = (typeof ADMIN_STEPS)[number];

export function getAdminSteps(status: CardStatus): AdminStep[] {
  return ADMIN_STEPS.filter(step => CARD_STEPS[status].includes(step));
}

export function filterApplications(
  applications: readonly CardApplication[],
  statusFilter: StatusFilter,
): readonly CardApplication[] {
  switch (statusFilter) {
    case 'all':
      return applications;
    case 'open':
      return applications.filter(isOpenApplication);
    case 'closed':
      return applications.filter(application => !isOpenApplication(application));
  }
}

/** Open applications first, then by latest change. */
export function sortApplications(applications: readonly CardApplication[]): CardApplication[] {
  return orderBy(applications, [isOpenApplication, 'updatedAt'], ['desc', 'desc']);
}
