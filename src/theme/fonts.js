import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, ...MaterialCommunityIcons.font };

// Each face carries its own weight; asking for one as well makes Android fall back to the system font.
export const REGULAR = { fontFamily: 'Inter_400Regular', fontWeight: 'normal' };
export const BOLD = { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal' };
