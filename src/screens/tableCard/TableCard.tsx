import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Felt } from '../../components/felt/Felt';
import type { RunningSession } from '../../domain/session';
import type { TableFields } from '../../domain/table';
import { isLargeCard, type CardActions } from './cardLayout';
import { FreeContent } from './FreeContent';
import { InUseContent } from './InUseContent';

interface TableCardProps {
  table: TableFields;
  session: RunningSession | undefined;
  width: number;
  /** From isStackedCard. It is the same for every card of a grid, so that their parts are level. */
  isStacked: boolean;
  /** Without actions the card is a preview. */
  actions?: CardActions;
}

export function TableCard({
  table,
  session,
  width,
  isStacked,
  actions,
}: TableCardProps): ReactElement {
  return (
    <View style={{ width }}>
      <Felt
        variant={session ? 'inUse' : 'free'}
        className={`grow ${isLargeCard(width) ? 'min-h-[180px]' : 'min-h-[164px]'}`}
      >
        {session ? (
          <InUseContent
            tableName={table.name}
            session={session}
            width={width}
            isStacked={isStacked}
            actions={actions}
          />
        ) : (
          <FreeContent table={table} width={width} isStacked={isStacked} actions={actions} />
        )}
      </Felt>
    </View>
  );
}
