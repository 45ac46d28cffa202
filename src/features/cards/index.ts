import {ApplicationEditorScreen} from './screens/ApplicationEditorScreen';
import {ApplicationScreen} from './screens/ApplicationScreen';
import {CardsScreen} from './screens/CardsScreen';

export {useCountedApplications} from './hooks/useCountedApplications';

export const cardScreens = {
  Cards: CardsScreen,
  CardApplication: ApplicationScreen,
  CardApplicationEditor: ApplicationEditorScreen,
};
