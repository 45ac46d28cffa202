export {useCountedApplications} from './hooks/useCountedApplications';

export const cardScreens = {};
