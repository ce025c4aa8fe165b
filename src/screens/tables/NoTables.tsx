import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SnookerTable } from '../../components/felt/SnookerTable';
import { ScrollArea } from '../../components/ScrollArea';
import { useLayout } from '../../components/useLayout';

export function NoTables({ onAddTable }: { onAddTable: () => void }): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <ScrollArea className="px-4 pb-16">
      <EmptyState
        picture={<SnookerTable width={isNarrow ? 260 : 300} />}
        title={'No tables yet\u00a0—\nadd your first table'}
        message="Give it a name and an hourly rate. After that, one tap starts its clock."
        action={<Button label="Add table" icon={Plus} onPress={onAddTable} className="min-w-44" />}
      />
    </ScrollArea>
  );
}
