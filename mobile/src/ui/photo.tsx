import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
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
  const [failedUrl, setFailedUrl] = useState<string>();
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (failedUrl !== url) return undefined;
    return onlineManager.subscribe((online) => {
      if (!online) return;
      setFailedUrl(undefined);
      setAttempt((made) => made + 1);
    });
  }, [failedUrl, url]);

  return (
    <Image
      // A photo that failed is asked for again once the connection is back.
      key={attempt}
      source={{ uri: apiUrl(url) }}
      // A recycled list cell must never show the previous card's photo.
      recyclingKey={url}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit="cover"
      accessibilityLabel={alt}
      draggable={false}
      {...props}
      onError={(event) => {
        setFailedUrl(url);
        props.onError?.(event);
      }}
      style={[styles.photo, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { backgroundColor: colors.surface },
}));
