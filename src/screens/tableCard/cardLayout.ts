import { countVisibleCharacters } from '../../domain/text';

export interface CardActions {
  onPress: () => void;
  onLongPress: () => void;
  onStop: () => void;
}

/** Keeps content off the rail and pockets. */
export function getCardPaddingClass(cardWidth: number): string {
  return cardWidth < 170 ? 'px-3.5 pb-4 pt-[15px]' : 'px-[17px] pb-4 pt-[15px]';
}

/** A card on a tablet or in a single column, which has room for a larger scoreboard. */
export function isLargeCard(cardWidth: number): boolean {
  return cardWidth >= 220;
}

const MAX_INLINE_RATE_LENGTH = 10;

/** A small card with a long rateText gives the rate and the charge pill a row each. */
export function isStackedCard(cardWidth: number, rateText: string): boolean {
  return !isLargeCard(cardWidth) && countVisibleCharacters(rateText) > MAX_INLINE_RATE_LENGTH;
}
