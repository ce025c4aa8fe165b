import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock, formatSpokenDuration } from '../domain/timeFormat';
import { colors, type ColorName } from '../theme/tokens';
import { Text } from './Text';
import { useMeasuredSize } from './useMeasuredSize';

// Widths and heights are multiples of the digit tile's width.
const COLON_WIDTH = 0.42;
const GAP_WIDTH = 0.09;
const TILE_HEIGHT = 1.8;
const FONT_SIZE = 1.66;

interface CharacterProps {
  character: string;
  tileWidth: number;
  color: ColorName;
}

const Character = memo(function Character({
  character,
  tileWidth,
  color,
}: CharacterProps): ReactElement {
  const isColon = character === ':';
  const height = tileWidth * TILE_HEIGHT;
  const width = isColon ? Math.round(tileWidth * COLON_WIDTH) : tileWidth;
  const fontSize = tileWidth * FONT_SIZE;
  return (
    <View style={[!isColon && styles.tile, { width, height, borderRadius: tileWidth * 0.16 }]}>
      {!isColon && <View className="absolute h-1/2 w-full bg-digitTileTop" />}
      <Text
        variant="digits"
        color={color}
        allowFontScaling={false}
        className={isColon ? 'text-center opacity-80' : 'text-center'}
        // The font's digits sit below the centre of the line, and its colon lower still.
        style={{ fontSize, lineHeight: height, top: -fontSize * (isColon ? 0.12 : 0.04) }}
      >
        {character}
      </Text>
    </View>
  );
});

interface ScoreboardProps {
  playedMs: number;
  /** Paused or finished. */
  isStopped: boolean;
  height: number;
}

/** HH:MM:SS on fixed-width tiles that shrink to fit. A screen reader hears whole minutes only. */
export function Scoreboard({ playedMs, isStopped, height }: ScoreboardProps): ReactElement {
  const [size, onLayout] = useMeasuredSize();
  const characters = [...formatClock(playedMs)];
  const widthInTiles =
    characters.length - 2 + 2 * COLON_WIDTH + (characters.length - 1) * GAP_WIDTH + 0.6;
  // Whole points keep the gaps between tiles equal.
  const tileWidth = Math.floor(
    Math.min((size?.width ?? Infinity) / widthInTiles, (height * 0.74) / TILE_HEIGHT),
  );
  const gap = Math.round(tileWidth * GAP_WIDTH);
  return (
    <View
      accessible
      role="timer"
      aria-label={`Played ${formatSpokenDuration(playedMs)}`}
      onLayout={onLayout}
      className={`flex-row items-center justify-center overflow-hidden border bg-scoreboard ${isStopped ? 'border-scoreboardDigitPaused/25' : 'border-accent/50'}`}
      style={{ height, gap, borderRadius: Math.min(12, height * 0.16) }}
    >
      {characters.map((character, index) => (
        <Character
          key={characters.length - index}
          character={character}
          tileWidth={tileWidth}
          color={isStopped ? 'scoreboardDigitPaused' : 'scoreboardDigit'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', backgroundColor: colors.digitTileBottom },
});
