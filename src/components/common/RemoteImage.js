import { Image } from 'expo-image';
import { useAdapters } from '../../context/AdaptersContext';

/** Shows an uploaded image. url is relative to the API's base URL. */
export const RemoteImage = ({ url, isThumbnail = false, ...props }) => {
  const { httpClient } = useAdapters();
  const uri = httpClient.getUri({
    url: isThumbnail ? `${url}/thumbnail` : url,
  });
  return (
    <Image source={{ uri }} recyclingKey={uri} contentFit="cover" {...props} />
  );
};
