import bold from '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf';
import regular from '@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf';
import icons from '../../../assets/CareIcons.ttf';
import { FACE } from '../../constants/theme.js';

export const FONT_FILES = { [FACE.regular]: regular, [FACE.bold]: bold, [FACE.icons]: icons };
