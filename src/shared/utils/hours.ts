import {i18n} from '../i18n';

/** "7.5 h" */
export const formatHours = (hours: number) => i18n.t('hours', {hours});
