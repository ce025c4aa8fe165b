import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { CONTENT_CLASS, SCROLL_END_CLASS } from '../../components/Screen';
import { useScrollDividers } from '../../components/useScrollDividers';
import type { SessionListItem } from '../../domain/ledger';
import type { PagedList } from '../../queries/databaseHooks';
import { SessionRow } from './SessionRow';

interface SessionListProps {
  list: PagedList<SessionListItem>;
  header: ReactElement;
  emptyState: ReactElement;
  /** Settle for an owed session, Mark unpaid for a paid one. */
  onAction: (session: SessionListItem, tableName: string) => void;
}

export function SessionList({
  list,
  header,
  emptyState,
  onAction,
}: SessionListProps): ReactElement {
  const { items, loadNextPage } = list;
  const dividerProps = useScrollDividers();

  function renderItem({ item, index }: { item: SessionListItem; index: number }): ReactElement {
    const topClass = index === 0 ? 'rounded-t-panel border-t' : '';
    const bottomClass = index === items.length - 1 ? 'rounded-b-panel border-b' : '';
    return (
      <View className={CONTENT_CLASS}>
        <View className={`border-x border-border bg-surface px-3.5 ${topClass} ${bottomClass}`}>
          <View className={index === 0 ? '' : 'border-t border-border'}>
            <SessionRow session={item} onAction={() => onAction(item, item.tableName)} />
          </View>
        </View>
      </View>
    );
  }

  return (
    <FlatList
      {...dividerProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ListHeaderComponent={<View className="w-full max-w-content self-center pb-2">{header}</View>}
      ListEmptyComponent={<View className="grow px-4">{emptyState}</View>}
      ListFooterComponent={<View className={SCROLL_END_CLASS} />}
      contentContainerClassName="grow"
      initialNumToRender={12}
      windowSize={7}
      onEndReached={loadNextPage}
    />
  );
}
