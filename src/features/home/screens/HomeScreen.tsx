import {Screen} from '../../../shared/components';
import {HomeHeader} from '../components/HomeHeader';

export function HomeScreen() {
  return <Screen header={<HomeHeader />}>{null}</Screen>;
}
