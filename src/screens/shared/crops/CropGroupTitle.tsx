import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createStyles } from '../../../components/theme/createStyles';
import { SPACING } from '../../../components/theme/metrics';

export const CropGroupTitle = memo(function CropGroupTitle({ title }: { title: string }) {
  return (
    <View style={useStyles().header}>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  header: {
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
