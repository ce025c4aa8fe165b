import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useChangeAnnouncement } from '../../components/useChangeAnnouncement';
import { MAX_FRAMES, type RunningSession } from '../../domain/session';
import { useAddFramesMutation } from '../../queries/runningSessions';
import { useFormatter } from '../../queries/settings';
import { useFeedback } from '../shared/useFeedback';

export function FrameCounter({ session }: { session: RunningSession }): ReactElement {
  const frames = useFormatter().formatCount(session.frames, 'frame');
  useChangeAnnouncement(frames);
  const { getSilentWriteCallbacks } = useFeedback();
  const framesMutation = useAddFramesMutation(session.id);
  const addFrames = (delta: number): void =>
    framesMutation.mutate(delta, getSilentWriteCallbacks(framesMutation.isError));
  // The buttons stay enabled at the limits, because a quick tap can precede the refreshed count.
  return (
    <Panel className="flex-row items-center justify-between px-4 py-3">
      <IconButton
        label="Remove frame"
        icon={Minus}
        variant="tonal"
        isLarge
        isRepeatable
        isDimmed={session.frames === 0}
        onPress={() => addFrames(-1)}
      />
      <View accessible role="status" aria-label={frames} className="shrink items-center">
        <Text variant="digits" maxFontSizeMultiplier={1.5} className="text-[48px] leading-[54px]">
          {session.frames}
        </Text>
        <Text variant="overline" color="textMuted">
          {session.frames === 1 ? 'Frame' : 'Frames'}
        </Text>
      </View>
      <IconButton
        label="Add frame"
        icon={Plus}
        variant="filled"
        isLarge
        isRepeatable
        isDimmed={session.frames === MAX_FRAMES}
        onPress={() => addFrames(1)}
      />
    </Panel>
  );
}
