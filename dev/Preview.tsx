import { useFonts } from 'expo-font';
import { useWindowDimensions } from 'react-native';

import bricolageBold from '../assets/fonts/BricolageGrotesque-Bold.ttf';
import interRegular from '../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../assets/fonts/Inter-SemiBold.ttf';
import logoUrl from '../assets/logo.svg';
import { App } from '../src/App';
import { ControlPanel } from './controls/ControlPanel';
import { usePreviewState } from './previewState';
import { previewServices } from './services/previewServices';
import { ShareSheet } from './services/ShareSheet';
import { SystemDialog } from './services/SystemDialog';

// The phone builds embed the same fonts under the same names.
const FONTS = {
  'BricolageGrotesque-Bold': bricolageBold,
  'Inter-Regular': interRegular,
  'Inter-SemiBold': interSemiBold,
};

/** In a wider window, preview.css narrows the app to a column, which leaves room for the panel. */
const MAX_FULL_WIDTH_PX = 900;

export function Preview() {
  const [areFontsLoaded] = useFonts(FONTS);
  const { restartCount, errorMessage } = usePreviewState();
  const hasRoomForPanel = useWindowDimensions().width > MAX_FULL_WIDTH_PX;
  if (!areFontsLoaded) return null;
  return (
    <>
      <link rel="icon" href={logoUrl} />
      <App key={restartCount} services={previewServices} />
      {hasRoomForPanel && <ControlPanel />}
      <ShareSheet />
      {errorMessage && (
        <SystemDialog
          title="Browser preview"
          closeLabel="Close"
          onClose={() => usePreviewState.setState({ errorMessage: undefined })}
        >
          <p>{errorMessage}</p>
        </SystemDialog>
      )}
    </>
  );
}
