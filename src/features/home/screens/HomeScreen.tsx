import {Screen} from '../../../shared/components';
import {selectIsFirstLoad, useAppSelector} from '../../../store';
import {WaitingTimesheets} from '../../timesheets';
import {AdminTasks} from '../../users';
import {CountTiles} from '../components/CountTiles';
import {HomeHeader} from '../components/HomeHeader';
import {TodayCard} from '../components/TodayCard';

export function HomeScreen() {
  const isFirstLoad = useAppSelector(selectIsFirstLoad);
  return (
    <Screen header={<HomeHeader />}>
      {!isFirstLoad && <TodayCard />}
      <CountTiles />
      <AdminTasks />
      <WaitingTimesheets />
    </Screen>
  );
}
