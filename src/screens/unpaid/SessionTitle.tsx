import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TypeBall } from '../../components/felt/Balls';
import { Text } from '../../components/Text';
import type { SessionListItem } from '../../domain/ledger';
import { isolateText } from '../../domain/text';
import { fontSizes } from '../../theme/tokens';

interface SessionTitleProps {
  session: SessionListItem;
  /** Puts tableName on a line below playerName. */
  isMultiline: boolean;
  /** Ends each name with an ellipsis instead of wrapping it. */
  isTruncated: boolean;
}

/** The player and table of a row, or the table alone. */
export function SessionTitle({
  session,
  isMultiline,
  isTruncated,
}: SessionTitleProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { playerName, tableName, tableType } = session;
  const hasPlayer = playerName !== '';
  const numberOfLines = isTruncated ? 1 : undefined;
  return (
    <>
      <View className="flex-row gap-1.5">
        <View className="justify-center" style={{ height: fontSizes[15].lineHeight * fontScale }}>
          <TypeBall type={tableType} />
        </View>
        <Text variant="bodyStrong" numberOfLines={numberOfLines} className="shrink">
          {isolateText(playerName || tableName)}
          {hasPlayer && !isMultiline && (
            <Text color="textMuted">{`\u00a0· ${isolateText(tableName)}`}</Text>
          )}
        </Text>
      </View>
      {hasPlayer && isMultiline && (
        <Text color="textMuted" numberOfLines={numberOfLines}>
          {isolateText(tableName)}
        </Text>
      )}
    </>
  );
}
