import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Spacing} from '../../../theme';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {EmptyState, LoadingState, type EmptyStateProps} from '../ui/EmptyState';
import {Column} from './Column';

/** How far beyond the viewport rows are mounted, in points. */
const DRAW_DISTANCE = 250;

/** About one screen of rows. The default of 2 needs several layout passes before the first paint. */
const OVERRIDE_PROPS = {initialDrawBatchSize: 6};

interface NoRowsProps {
  /** Shown when there is nothing at all. */
  empty: EmptyStateProps;
  /** The first sync has not ended, so having no rows means nothing yet. */
  isLoading?: boolean;
  /** A search or filter is hiding rows. */
  isFiltered?: boolean;
  onClearFilters?(): void;
}

interface ListProps<Item> extends NoRowsProps {
  items: readonly Item[];
  /** Rows are recycled, so they keep no state of their own. */
  renderItem(item: Item): ReactNode;
  /** Search, filters and totals, which scroll with the rows. */
  header?: ReactNode;
  onRefresh?(): unknown;
}

function NoRows({empty, isLoading, isFiltered, onClearFilters}: NoRowsProps) {
  const {t} = useTranslation();
  if (isLoading) {
    return <LoadingState />;
  }
  if (!isFiltered) {
    return <EmptyState {...empty} />;
  }
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('list.noMatch')}
      text={t('list.noMatchText')}
      action={onClearFilters && {label: t('list.clearFilters'), onPress: onClearFilters}}
    />
  );
}

/** Fills a `Screen` whose body is `fixed`. */
export function List<Item extends {id: string}>({
  items,
  renderItem,
  header,
  onRefresh,
  ...noRows
}: ListProps<Item>) {
  const {isRefreshing, handleRefresh} = usePullToRefresh(onRefresh);
  return (
    <FlashList
      data={items}
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      keyExtractor={item => item.id}
      renderItem={({item}) => <Column style={styles.row}>{renderItem(item)}</Column>}
      ListHeaderComponent={header ? <Column style={styles.row}>{header}</Column> : null}
      ListEmptyComponent={<NoRows {...noRows} />}
      refreshing={isRefreshing}
      onRefresh={onRefresh && handleRefresh}
      // Anchoring would hide a record just added at the top, and jump when a filter changes.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: Spacing.lg, paddingBottom: Spacing.md},
  row: {paddingBottom: Spacing.md},
});
