import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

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
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      subtitle={code}
      dismissal="cancel"
    >
      <IconButton
        icon={ArrowLeftRight}
        color="primary"
        label={t('editor.openConverter')}
        onPress={() => navigation.navigate('UnitConverter')}
      />
    </ScreenHeader>
  );
}
