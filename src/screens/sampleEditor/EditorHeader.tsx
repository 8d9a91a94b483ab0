import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { useLocale } from '../../utils/i18n/useLocale';
import { useEditorState } from './editorContext';

export function EditorHeader() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isNew = useEditorState((state) => state.isNew);
  const code = useEditorState(({ form }) => form.code.trim());
  return (
    <ScreenHeader
      title={t(isNew ? 'editor.newTitle' : 'samples.edit')}
      subtitle={code}
      dismissal="cancel"
    >
      <IconButton
        icon={ArrowRightLeft}
        color="primary"
        label={t('converter.title')}
        onPress={() => navigation.navigate('UnitConverter')}
      />
    </ScreenHeader>
  );
}
