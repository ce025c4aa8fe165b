import { useEffect, type ReactElement } from 'react';
import { useSessionQuery } from '../../queries/sessions';
import type { StackScreenProps } from '../routes';
import { FinishedDetail } from './FinishedDetail';
import { RunningDetail } from './RunningDetail';

export function SessionDetailScreen({
  route,
  navigation,
}: StackScreenProps<'SessionDetail'>): ReactElement | null {
  const session = useSessionQuery(route.params.sessionId);
  const isRemoved = session === null;

  // Cancel session, Delete and the undo of a start all leave the screen this way.
  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  if (isRemoved) {
    return null;
  }
  return session.status === 'running' ? (
    <RunningDetail session={session} />
  ) : (
    <FinishedDetail session={session} />
  );
}
