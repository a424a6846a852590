import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { RADIUS, SIZE } from '../constants/theme.js';
import { themed, usePalette } from '../context/LookContext';
import { jpegUri } from '../services/device/files';
import { openPhoto } from '../services/photos.js';
import { Icon } from './Icon';
import { Label } from './Label';

/** Shows a stored photo by its id, or the `jpeg` bytes of one that is not stored yet. */
export const SealedPhoto = ({ photoId, jpeg, label = 'Photo', thumb }) => {
  const [styles, palette] = [useStyles(), usePalette()];
  const source = jpeg ?? photoId;
  const [opened, setOpened] = useState({});
  useEffect(() => {
    let wanted = true;
    const open = async () => {
      const bytes = jpeg ?? (await openPhoto(photoId));
      return bytes && jpegUri(bytes);
    };
    open()
      .catch(() => null)
      .then((uri) => wanted && setOpened({ source, uri }));
    return () => {
      wanted = false;
    };
  }, [jpeg, photoId, source]);

  const { uri } = opened.source === source ? opened : {};
  const frame = [styles.frame, thumb ? styles.thumb : styles.full];
  if (uri)
    return (
      <Image
        alt={label}
        aria-label={label}
        source={{ uri }}
        resizeMode={thumb ? 'cover' : 'contain'}
        style={frame}
      />
    );
  return (
    <View style={[frame, styles.center]}>
      <Icon name="image-outline" color={palette.violet.solid} />
      {uri === null && !thumb && <Label size="small">This photo is not on this phone yet.</Label>}
    </View>
  );
};

const useStyles = themed((palette) => ({
  frame: { borderRadius: RADIUS.card, backgroundColor: palette.violet.tint },
  thumb: { width: SIZE.thumb, height: SIZE.thumb },
  full: { width: '100%', height: SIZE.photo },
  center: { alignItems: 'center', justifyContent: 'center' },
}));
