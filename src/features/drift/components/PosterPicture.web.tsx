import type { ReactElement } from 'react';

import type { PosterPictureProps } from './PosterPicture';

/** In a browser `Image` is a CSS background, which view-shot captures blurred. */
export function PosterPicture({ uri, size, ...events }: PosterPictureProps): ReactElement {
  return <img alt="" src={uri} style={size} {...events} />;
}
