import {RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {Column, Screen} from '../../../shared/components';
import {usePullToRefresh} from '../../../shared/hooks/usePullToRefresh';
import {selectIsFirstLoad, useAppSelector, useWorkspace} from '../../../store';
import {Spacing} from '../../../theme';
import {WaitingTimesheets} from '../../timesheets';
import {AdminTasks} from '../../users';
import {CountTiles} from '../components/CountTiles';
import {HomeHeader} from '../components/HomeHeader';
import {TodayCard} from '../components/TodayCard';

export function HomeScreen() {
  const {syncNow} = useWorkspace();
  const {isRefreshing, handleRefresh} = usePullToRefresh(syncNow);
  const isFirstLoad = useAppSelector(selectIsFirstLoad);
  return (
    <Screen header={<HomeHeader />} body="fixed">
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />}>
        <Column>
          {!isFirstLoad && <TodayCard />}
          <CountTiles />
          <AdminTasks />
          <WaitingTimesheets />
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingVertical: Spacing.lg},
});
