import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { apiUrl } from '@/platform/api-url';
import { themedStyles } from './theme';

interface PhotoProps extends Omit<ImageProps, 'source' | 'alt'> {
  /** A path on our server, or a local file. */
  url: string;
  /** Empty where the words beside it say the same. */
  alt: string;
  thumbhash?: string | null;
}

export function Photo({ url, alt, thumbhash, style, ...props }: PhotoProps): ReactElement {
  const styles = useStyles();
  return (
    <Image
      source={{ uri: apiUrl(url) }}
      // A recycled list cell must never show the previous card's photo.
      recyclingKey={url}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit="cover"
      accessibilityLabel={alt}
      draggable={false}
      {...props}
      style={[styles.photo, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { backgroundColor: colors.surface },
}));
