import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar, Button, List, Screen, SectionTitle, useToast} from '../../../shared/components';
import {
  selectIsOnline,
  selectNotices,
  selectOutboxItems,
  useAppSelector,
  useWorkspace,
} from '../../../store';
import {MissingCard} from '../components/MissingCard';
import {NoticeCard} from '../components/NoticeCard';
import {RefusedCard} from '../components/RefusedCard';
import {RetryAllButton} from '../components/RetryAllButton';
import {StatusCard} from '../components/StatusCard';
import {WaitingCard} from '../components/WaitingCard';
import {buildSyncRows, type SyncRow} from '../syncRows';

function SyncListRow({row}: {row: SyncRow}) {
  const {t} = useTranslation('sync');
  switch (row.type) {
    case 'section':
      return (
        <>
          <SectionTitle title={t(`sections.${row.section}`)} />
          {row.section === 'attention' && <RetryAllButton />}
          {row.section === 'missing' && <MissingCard />}
        </>
      );
    case 'refused':
      // The key stops a recycled row from inheriting another row's busy buttons.
      return <RefusedCard key={row.id} change={row.change} refusedItem={row.refusedItem} />;
    case 'notice':
      return <NoticeCard notice={row.notice} />;
    case 'waiting':
      return <WaitingCard change={row.change} />;
  }
}

export function SyncScreen() {
  const {t} = useTranslation('sync');
  const {store, syncNow} = useWorkspace();
  const showToast = useToast();
  const items = useAppSelector(selectOutboxItems);
  const notices = useAppSelector(selectNotices);
  const rows = useMemo(() => buildSyncRows(items, notices), [items, notices]);

  async function handleSync() {
    await syncNow();
    // The status card looks the same before and after a failed attempt.
    if (!selectIsOnline(store.getState())) {
      showToast(t('noConnection'));
    }
  }

  return (
    <Screen
      hideBanner
      title={t('title')}
      body="fixed"
      footer={
        <ActionBar>
          <Button icon="sync" label={t('syncNow')} onPress={handleSync} />
        </ActionBar>
      }>
      <List
        items={rows}
        renderItem={row => <SyncListRow row={row} />}
        header={<StatusCard />}
        onRefresh={handleSync}
        empty={{
          icon: 'inbox-outline',
          tone: 'neutral',
          title: t('emptyTitle'),
          text: t('emptyText'),
        }}
      />
    </Screen>
  );
}
