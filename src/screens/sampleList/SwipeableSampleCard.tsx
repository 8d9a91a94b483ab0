import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles } from '../../components/theme/createStyles';
import { RADII, SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import type { Sample } from '../../services/records/sample';
import { useLocale } from '../../utils/i18n/useLocale';
import { SampleCard } from './SampleCard';

interface SwipeableSampleCardProps {
  sample: Sample;
  onOpen(): void;
  onDelete(): void;
}

/** A sample card that reveals Delete when swiped to the left. */
export function SwipeableSampleCard({ sample, onOpen, onDelete }: SwipeableSampleCardProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);

  const renderDeleteAction = ({ close }: SwipeableMethods) => (
    <Touchable
      role="button"
      aria-hidden={!isSwiped}
      tabIndex={isSwiped ? 0 : -1}
      onPress={() => {
        close();
        onDelete();
      }}
      style={styles.deleteAction}
    >
      <Icon icon={Trash} size={22} color="error" />
      <Text variant="captionStrong" color="error">
        {t('common.delete')}
      </Text>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, methods) => renderDeleteAction(methods)}
      containerStyle={styles.container}
    >
      <SampleCard
        sample={sample}
        // The release that ends a swipe can also arrive as a press.
        onOpen={() => {
          if (!isSwiped) onOpen();
        }}
        onDelete={onDelete}
      />
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  container: { borderRadius: RADII.card, backgroundColor: colors.ratings.critical.fill },
  deleteAction: {
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
}));
