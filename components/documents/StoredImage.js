import { Image } from 'expo-image';
import { useServices } from '../../providers/ServicesContext.js';

/** Shows the stored file `path`. Other props go to expo-image. */
export function StoredImage({ path, ...imageProps }) {
  const { files } = useServices();
  // A disk cache would keep a copy of the image after the document is deleted.
  return <Image source={{ uri: files.getUri(path) }} cachePolicy="memory" {...imageProps} />;
}
