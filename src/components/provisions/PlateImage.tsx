import { Image } from 'expo-image';
import { View, type DimensionValue } from 'react-native';

interface PlateImageProps {
  source: number | undefined;
  width?: DimensionValue;
  height: number;
  /** Leave it out where the text beside the image names it. */
  label?: string;
}

/** A sign or a drawing on a plate that is white in both themes. */
export function PlateImage({ source, width = '100%', height, label }: PlateImageProps) {
  return (
    <View testID="image-plate" className="rounded-chip bg-plate p-1.5" style={{ width, height }}>
      <Image
        source={source}
        recyclingKey={String(source)}
        contentFit="contain"
        accessible={label !== undefined}
        accessibilityLabel={label}
        style={{ flex: 1 }}
      />
    </View>
  );
}
