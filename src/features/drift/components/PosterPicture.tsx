import type { ReactElement } from 'react';
import { Image } from 'react-native';

export interface PosterPictureProps {
  uri: string;
  size: { width: number; height: number };
  onLoad: () => void;
  onError: () => void;
}

export function PosterPicture({ uri, size, ...events }: PosterPictureProps): ReactElement {
  // Android would be captured while it was still fading the picture in.
  return <Image testID="poster-picture" source={{ uri }} fadeDuration={0} style={size} {...events} />;
}
