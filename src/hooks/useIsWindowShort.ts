import {useWindowDimensions} from 'react-native';

/** Material's limit of the compact height class. */
const MAX_SHORT_HEIGHT = 480;
/** Excludes split screen, whose windows are short but also narrow. */
const MIN_WIDE_WIDTH = 600;

/** True for a phone in landscape, where height is scarce and width is not. */
export function useIsWindowShort(): boolean {
  const {width, height} = useWindowDimensions();
  return height < MAX_SHORT_HEIGHT && width >= MIN_WIDE_WIDTH;
}
