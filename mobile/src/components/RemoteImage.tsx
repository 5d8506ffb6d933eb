import { Image, type ImageProps } from 'expo-image'

import { useImageSource } from '@/api/uploads'
import { animationDurationMs } from '@/constants/layout'

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A photo URL from the API, or the URI of a picked photo that awaits its upload. */
  url: string
}

/** An uploaded photo, requested with the session's token. It is decorative unless `alt` is given. */
export function RemoteImage({ url, alt = '', ...props }: RemoteImageProps) {
  const source = useImageSource(url)

  return (
    <Image
      source={source}
      accessibilityLabel={alt}
      recyclingKey={url}
      cachePolicy="memory-disk"
      contentFit="cover"
      transition={animationDurationMs}
      {...props}
    />
  )
}
