import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../domain/errorMessages';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  error: { className: 'bg-dangerMuted', icon: TriangleAlert, color: 'danger' },
  warning: { className: 'bg-warningMuted', icon: TriangleAlert, color: 'warning' },
  info: { className: 'bg-background', icon: Info, color: 'textMuted' },
} as const;

interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  detail?: string;
  cause?: Error;
  action?: BannerAction;
}

export function Banner({ tone, message, detail, cause, action }: BannerProps): ReactElement {
  const { className, icon, color } = TONES[tone];
  const isAlert = tone !== 'info';
  useAnnouncement(isAlert ? message : undefined, cause);
  return (
    <View className={`flex-row gap-2.5 rounded-xl px-3.5 py-2.5 ${className}`}>
      <View className="pt-0.5">
        <Icon glyph={icon} size={17} color={color} />
      </View>
      <View className="flex-1">
        <Text
          role={isAlert ? 'alert' : undefined}
          variant={isAlert ? 'bodyMedium' : 'caption'}
          color={color}
        >
          {message}
        </Text>
        {detail && (
          <Text variant="caption" color={color}>
            {detail}
          </Text>
        )}
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={action.onPress}
            className="-mb-2.5 -mt-1 min-h-11 justify-center py-2.5"
          >
            <Text variant="bodyStrong" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

interface ErrorBannerProps {
  error: Error | null;
  action?: BannerAction;
}

/** The user's text for `error`, or nothing if it is null. */
export function ErrorBanner({ error, action }: ErrorBannerProps): ReactElement | null {
  return (
    error && <Banner tone="error" message={getErrorMessage(error)} cause={error} action={action} />
  );
}
