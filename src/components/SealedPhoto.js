import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { RADIUS, SIZE } from '../constants/theme.js';
import { themed, usePalette } from '../context/LookContext';
import { jpegUri } from '../services/device/files';
import { openPhoto } from '../services/photos.js';
import { Icon } from './Icon';
import { Label } from './Label';

const FIRST_RETRY = 3_000;
const LONGEST_RETRY = 60_000;

/** Shows a stored photo by its id, or the `jpeg` bytes of one that is not stored yet. */
export const SealedPhoto = ({ photoId, jpeg, label = 'Photo', thumb }) => {
  const [styles, palette] = [useStyles(), usePalette()];
  const source = jpeg ?? photoId;
  const [opened, setOpened] = useState({});
  useEffect(() => {
    let [wanted, retry] = [true, null];
    const open = async () => {
      const bytes = jpeg ?? (await openPhoto(photoId));
      return bytes && jpegUri(bytes);
    };
    // Another member's photo may still be on its way, or this phone may be offline.
    const show = async (delay) => {
      const uri = await open().catch(() => null);
      if (!wanted) return;
      setOpened({ source, uri });
      if (!uri) retry = setTimeout(show, delay, Math.min(2 * delay, LONGEST_RETRY));
    };
    show(FIRST_RETRY);
    return () => {
      wanted = false;
      clearTimeout(retry);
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
