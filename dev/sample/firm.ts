import type {Firm} from '@leadline/domain';

export const SAMPLE_FIRM: Firm = {
  name: 'Northmark Marine Surveys',
  address: 'Unit 12, Harbour Road, Dubai, United Arab Emirates',
};
