import type { ReactElement } from 'react';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  isDestructive?: boolean;
  isHighlighted?: boolean;
}

export function ActionTile({
  label,
  icon,
  onPress,
  isDestructive,
  isHighlighted,
}: ActionTileProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`grow items-center gap-1 rounded-button border px-0.5 py-3 ${isHighlighted ? 'border-primary bg-primaryMuted' : 'border-border bg-surface'}`}
    >
      <Icon glyph={icon} color={isDestructive ? 'danger' : 'primary'} />
      <Text variant="captionMedium" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
