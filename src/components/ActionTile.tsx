import type { ReactElement } from 'react';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

interface ActionTileProps {
  label: string;
  /** Replaces the visible label where three tiles share a narrow screen. */
  shortLabel?: string;
  icon: IconGlyph;
  onPress: () => void;
  isDestructive?: boolean;
  isHighlighted?: boolean;
}

export function ActionTile({
  label,
  shortLabel = label,
  icon,
  onPress,
  isDestructive,
  isHighlighted,
}: ActionTileProps): ReactElement {
  const { isNarrow, isStacked } = useLayout();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`grow items-center gap-1 rounded-button border px-1 py-3 ${isHighlighted ? 'border-primary bg-primaryMuted' : 'border-border bg-surface'}`}
    >
      <Icon glyph={icon} color={isDestructive ? 'danger' : 'primary'} />
      <Text variant="captionMedium" className="text-center">
        {isNarrow && !isStacked ? shortLabel : label}
      </Text>
    </Touchable>
  );
}
