import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../../components/Button';
import { createStyles } from '../../../components/theme/createStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../components/theme/metrics';
import type { SoilField } from '../../../services/soil/analysis';

interface EditorButtonProps {
  label: string;
  sampleId: string;
  /** The missing value to add. */
  focusField?: SoilField;
}

/** The action of a `Notice` that opens the sample in the editor. */
export function EditorButton({ label, sampleId, focusField }: EditorButtonProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Button
      variant="plain"
      icon={focusField ? Plus : Pencil}
      label={label}
      onPress={() => navigation.navigate('SampleEditor', { sampleId, focusField })}
      style={styles.button}
    />
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
}));
