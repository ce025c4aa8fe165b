import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { CONTENT_CLASS, SCROLL_END_CLASS, SCROLL_END_PADDING } from '../../components/Screen';
import { ScrollDividers } from '../../components/ScrollDividers';
import { useScrollEdges } from '../../components/useScrollEdges';
import { getAmountDueMinor } from '../../domain/charge';
import type { SessionListItem } from '../../domain/ledger';
import { countVisibleCharacters } from '../../domain/text';
import type { PagedList } from '../../queries/databaseHooks';
import { useFormatter } from '../../queries/settings';
import { SessionRow } from './SessionRow';

/** On a phone, one longer amount puts every amount above its button, so that they form a column. */
const MAX_INLINE_AMOUNT_LENGTH = 7;

function isAmountLong(amountText: string): boolean {
  return countVisibleCharacters(amountText) > MAX_INLINE_AMOUNT_LENGTH;
}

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
  const [edges, edgeHandlers] = useScrollEdges(SCROLL_END_PADDING);
  const { formatMoney } = useFormatter();
  // It stays true, so that settling the one long amount does not move the other rows' buttons.
  const [hasLongAmount, setHasLongAmount] = useState(false);
  if (!hasLongAmount && items.some((item) => isAmountLong(formatMoney(getAmountDueMinor(item))))) {
    setHasLongAmount(true);
  }

  function renderItem({ item, index }: { item: SessionListItem; index: number }): ReactElement {
    const topClass = index === 0 ? 'rounded-t-panel border-t' : '';
    const bottomClass = index === items.length - 1 ? 'rounded-b-panel border-b' : '';
    return (
      <View className={CONTENT_CLASS}>
        <View className={`border-x border-border bg-surface px-3.5 ${topClass} ${bottomClass}`}>
          <View className={index === 0 ? '' : 'border-t border-border'}>
            <SessionRow
              session={item}
              hasLongAmount={hasLongAmount}
              onAction={() => onAction(item, item.tableName)}
            />
          </View>
        </View>
      </View>
    );
  }

  return (
    <ScrollDividers {...edges}>
      <FlatList
        {...edgeHandlers}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        ListHeaderComponent={
          <View className="w-full max-w-content self-center pb-2">{header}</View>
        }
        ListEmptyComponent={<View className="grow px-4">{emptyState}</View>}
        ListFooterComponent={<View className={SCROLL_END_CLASS} />}
        contentContainerClassName="grow"
        initialNumToRender={12}
        windowSize={7}
        onEndReached={loadNextPage}
      />
    </ScrollDividers>
  );
}
