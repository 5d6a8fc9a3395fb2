import { CARD_SIDES, type CardSide } from '@tcscan/contracts/grades';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { CardFrame } from '@/features/cards/CardArt';
import { DISCLAIMER } from './Scores';
import type { GradePhotos } from './useGrading';

interface PhotoReviewProps {
  photos: GradePhotos;
  onShoot: (side: CardSide) => void;
  onRemoveBack: () => void;
}

export function PhotoReview({ photos, onShoot, onRemoveBack }: PhotoReviewProps): ReactElement {
  return (
    <>
      <View className="flex-row justify-center gap-4">
        {CARD_SIDES.map((side) => (
          <View key={side} className="w-34 gap-2">
            <Text variant="label">{side === 'front' ? 'Front' : 'Back, optional'}</Text>
            <CardFrame
              uri={photos[side]?.uri ?? null}
              width={136}
              label={`Your photo of the ${side}`}
            />
            <Button
              compact
              label={`${photos[side] ? 'Retake' : 'Add'} ${side}`}
              variant="outline"
              onPress={() => onShoot(side)}
            />
            {side === 'back' && photos.back && (
              <Button compact label="Remove back" variant="ghost" onPress={onRemoveBack} />
            )}
          </View>
        ))}
      </View>
      <Text variant="small" tone="soft" className="text-center">
        {DISCLAIMER}
      </Text>
    </>
  );
}
