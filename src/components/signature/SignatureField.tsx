import Eraser from 'lucide-react-native/icons/eraser';
import ImageIcon from 'lucide-react-native/icons/image';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_SIGNATURE_BYTES } from '../../services/platform/signature';
import { useServices } from '../../services/platform/useServices';
import { pickSignatureImage } from '../../services/platform/pickSignatureImage';
import { useLocale } from '../../utils/i18n/useLocale';
import { Button } from '../Button';
import { Field } from '../fields/Field';
import { IconButton } from '../IconButton';
import { LIGHT_COLORS } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { SignatureImage } from './SignatureImage';
import { SignaturePad } from './SignaturePad';
import type { SignatureInput } from './useSignatureInput';

type PickError = 'permissionDenied' | 'tooLarge' | 'unreadable';

interface SignatureFieldProps {
  input: SignatureInput;
  hint?: string;
}

/** A signature that is drawn on a pad or picked from the photo library. */
export function SignatureField({ input, hint }: SignatureFieldProps) {
  const { t } = useLocale();
  const { signaturePicker } = useServices();
  const [pickError, setPickError] = useState<PickError>();
  const { imageDataUri, strokes, svgRef } = input;

  async function chooseImage(): Promise<void> {
    setPickError(undefined);
    const result = await pickSignatureImage(signaturePicker);
    if (result.status === 'picked') input.setImage(result.dataUri);
    else if (result.status !== 'cancelled') setPickError(result.status);
  }

  return (
    <Field
      label={t('report.signature.label')}
      hint={hint}
      error={pickError && t(`report.signature.${pickError}`, { maxKb: MAX_SIGNATURE_BYTES / 1000 })}
    >
      <View style={styles.paper}>
        {imageDataUri === undefined ? (
          <SignaturePad strokes={strokes} onStrokeEnd={input.addStroke} svgRef={svgRef} />
        ) : (
          <SignatureImage
            dataUri={imageDataUri}
            label={t('report.signature.image')}
            style={styles.image}
          />
        )}
      </View>
      <View style={styles.actions}>
        <Button
          variant="plain"
          icon={ImageIcon}
          label={t('report.signature.chooseImage')}
          onPress={chooseImage}
          style={styles.textButton}
        />
        {imageDataUri === undefined ? (
          <View style={styles.drawingActions}>
            <IconButton
              icon={Undo2}
              label={t('report.signature.undo')}
              color="primary"
              isDisabled={strokes.length === 0}
              onPress={input.undoStroke}
            />
            <IconButton
              icon={Eraser}
              label={t('report.signature.clearDrawing')}
              color="primary"
              isDisabled={strokes.length === 0}
              onPress={input.clearSignature}
            />
          </View>
        ) : (
          <Button
            variant="plain"
            icon={Eraser}
            label={t('report.signature.clearImage')}
            onPress={input.clearSignature}
            style={styles.textButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The signature is printed on paper, so it is shown on white in the dark theme too.
  paper: {
    height: 160,
    overflow: 'hidden',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.inputBorder,
    backgroundColor: LIGHT_COLORS.surface,
  },
  image: { flex: 1, margin: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  drawingActions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  textButton: { maxWidth: '100%', gap: SPACING.xs, paddingHorizontal: 0 },
});
