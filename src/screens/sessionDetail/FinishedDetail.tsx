import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { ActionTile } from '../../components/ActionTile';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { CONTENT_CLASS, Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { getAmountDueMinor } from '../../domain/charge';
import type { FinishedSession } from '../../domain/session';
import { isolateText } from '../../domain/text';
import { useFormatter } from '../../queries/settings';
import { useTableQuery } from '../../queries/tables';
import { useStackNavigation } from '../routes';
import { usePaymentActions } from '../shared/usePaymentActions';
import { DeleteSessionDialog } from './DeleteSessionDialog';
import { Receipt } from './Receipt';

export function FinishedDetail({ session }: { session: FinishedSession }): ReactElement {
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatter();
  const { settleSession, markUnpaid } = usePaymentActions();
  const table = useTableQuery(session.tableId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const footer =
    session.status === 'owed' ? (
      <Button
        label={`Settle ${formatMoney(getAmountDueMinor(session))}`}
        icon={Check}
        onPress={() => settleSession(session, table.name)}
      />
    ) : (
      <Button
        variant="outline"
        label="Mark unpaid"
        onPress={() => markUnpaid(session, table.name)}
      />
    );

  return (
    <Screen title={isolateText(table.name)} navigationButton="back" footer={footer}>
      <ScrollArea className={`${CONTENT_CLASS} gap-3 pb-4`}>
        <Receipt session={session} />
        <Columns>
          <ActionTile
            label="Edit"
            icon={Pencil}
            onPress={() => navigation.navigate('EditSession', { sessionId: session.id })}
          />
          <ActionTile
            label="Delete"
            icon={Trash}
            isDestructive
            onPress={() => setIsConfirmingDelete(true)}
          />
        </Columns>
      </ScrollArea>
      {isConfirmingDelete && (
        <DeleteSessionDialog session={session} onClose={() => setIsConfirmingDelete(false)} />
      )}
    </Screen>
  );
}
