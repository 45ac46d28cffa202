import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Steps} from '../../../shared/components';

const STEPS = ['period', 'entries', 'signatures', 'pdf'] as const;

export const TimesheetSteps = memo(({current}: {current: (typeof STEPS)[number]}) => {
  const {t} = useTranslation('timesheets');
  return <Steps labels={STEPS.map(step => t(`steps.${step}`))} current={STEPS.indexOf(current)} />;
});
