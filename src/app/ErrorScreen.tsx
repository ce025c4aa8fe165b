import DatabaseIcon from 'lucide-react-native/icons/database';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { EmptyState, EmptyStateIcon } from '../components/EmptyState';
import type { IconGlyph } from '../components/Icon';
import { ScrollArea } from '../components/ScrollArea';
import { useAnnouncement } from '../components/useAnnouncement';
import { getErrorMessage } from '../domain/errorMessages';
import { hasErrorCode, StorageError } from '../domain/errors';

function describeError(error: Error): { icon: IconGlyph; title: string; message: string } {
  if (!(error instanceof StorageError)) {
    return {
      icon: TriangleAlert,
      title: 'Something went wrong',
      message: 'Your saved records are safe, and running clocks are still counting.',
    };
  }
  return {
    icon: DatabaseIcon,
    title: 'Could not open your\u00a0records',
    message: hasErrorCode(error.cause, 'SCHEMA_TOO_NEW')
      ? getErrorMessage(error.cause)
      : 'Nothing has been deleted. Free some space or restart the device, then try again. Do not remove the app: that removes the records too.',
  };
}

interface ErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function ErrorScreen({ error, onRetry }: ErrorScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { icon, title, message } = describeError(error);
  useAnnouncement(title);
  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollArea className="px-4">
        <EmptyState
          picture={<EmptyStateIcon glyph={icon} isError />}
          title={title}
          message={message}
          action={
            <Button label="Try again" icon={RotateCw} onPress={onRetry} className="min-w-44" />
          }
        />
      </ScrollArea>
    </View>
  );
}
