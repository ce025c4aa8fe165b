import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CONTENT_CLASS, SCROLL_END_CLASS } from '../../components/Screen';
import type { SessionListItem } from '../../domain/ledger';
import type { PagedList } from '../../queries/databaseHooks';
import { SessionRow } from './SessionRow';

/** By default FlashList scrolls a row that Undo restores at the top out of view. */
const KEEP_SCROLL_OFFSET = { disabled: true };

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
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ListHeaderComponent={<View className="w-full max-w-content self-center pb-2">{header}</View>}
      ListEmptyComponent={<View className="px-4 pt-[4vh]">{emptyState}</View>}
      ListFooterComponent={<View className={SCROLL_END_CLASS} />}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      onEndReached={loadNextPage}
    />
  );
}
