import { Image, type ImageStyle, type StyleProp } from 'react-native';

interface SignatureImageProps {
  dataUri: string;
  label: string;
  style: StyleProp<ImageStyle>;
}

export function SignatureImage({ dataUri, label, style }: SignatureImageProps) {
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri: dataUri }}
      resizeMode="contain"
      style={style}
    />
  );
}
