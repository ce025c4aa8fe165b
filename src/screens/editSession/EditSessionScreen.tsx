import { useEffect, type ReactElement } from 'react';
import { useSessionQuery } from '../../queries/sessions';
import type { StackScreenProps } from '../routes';
import { EditSessionForm } from './EditSessionForm';

export function EditSessionScreen({
  route,
  navigation,
}: StackScreenProps<'EditSession'>): ReactElement | null {
  const session = useSessionQuery(route.params.sessionId);
  const isFinished = session !== null && session.status !== 'running';

  // The toast can undo the stop while this screen is open.
  useEffect(() => {
    if (!isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return isFinished ? <EditSessionForm session={session} /> : null;
}
