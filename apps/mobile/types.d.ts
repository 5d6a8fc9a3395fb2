/// <reference types="expo/types" />
/// <reference types="uniwind/types" />
import 'react-native-svg';

// Phosphor's single icons are imported as source, and pass Svg a prop that its types lack.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
