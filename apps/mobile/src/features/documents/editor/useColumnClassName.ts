import { useWindowDimensions } from 'react-native';

/** Above this text scale, a price does not fit in half a card's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

/** Returns the class of each field in a wrapping row of two. Large text stacks the fields. */
export function useColumnClassName(): string {
  return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 'w-full' : 'flex-1';
}
