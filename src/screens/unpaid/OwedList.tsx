import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { EmptyState, EmptyStateIcon } from '../../components/EmptyState';
import { useOwedSessionsQuery, useOwedTotalQuery } from '../../queries/sessions';
import { usePaymentActions } from '../shared/usePaymentActions';
import { PlayerChips, type PlayerSelection } from './PlayerChips';
import { SessionList } from './SessionList';
import { TotalHeader } from './TotalHeader';

export function OwedList({ player, onSelectPlayer }: PlayerSelection): ReactElement {
  const { settleSession } = usePaymentActions();
  const total = useOwedTotalQuery();
  const list = useOwedSessionsQuery(player?.playerNameKey ?? null);
  return (
    <SessionList
      list={list}
      onAction={settleSession}
      header={
        <>
          <TotalHeader
            label="Total owed"
            total={total}
            color={total.totalMinor > 0 ? 'danger' : 'text'}
          />
          <PlayerChips player={player} onSelectPlayer={onSelectPlayer} />
        </>
      }
      emptyState={
        <EmptyState
          picture={<EmptyStateIcon glyph={Check} />}
          title="Nothing owed."
          message="Sessions to pay later will wait here."
        />
      }
    />
  );
}
