import { View } from 'react-native';
import Svg from 'react-native-svg';

import { createStyles } from '../../../components/theme/createStyles';
import { RADII } from '../../../components/theme/metrics';
import type { QuantityMode } from '../../../services/quantity/geometry';
import { buildGeometry } from '../../../services/quantity/quantityForm';
import { formatGeometry } from '../../../services/text/formatGeometry';
import { useLocale } from '../../../utils/i18n/useLocale';
import { AreaFigure } from './AreaFigure';
import { CANVAS, type FigureProps } from './canvas';
import { ExcavationFigure } from './ExcavationFigure';
import { PlantFigure } from './PlantFigure';
import { SoilProfile } from './SoilProfile';

interface GeometryDiagramProps extends FigureProps {
  mode: QuantityMode;
}

function Figure({ mode, values }: GeometryDiagramProps) {
  if (mode === 'area') return <AreaFigure values={values} />;
  if (mode === 'plant') return <PlantFigure values={values} />;
  return <ExcavationFigure mode={mode} values={values} />;
}

export function GeometryDiagram({ mode, values }: GeometryDiagramProps) {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const geometry = buildGeometry(mode, values);
  const description = geometry ? formatGeometry(geometry, locale) : t(`quantity.mode.${mode}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('quantity.diagram', { description })}
      style={styles.frame}
    >
      <Svg
        width="100%"
        height={CANVAS.height}
        viewBox={`${CANVAS.left} 0 ${CANVAS.width} ${CANVAS.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <SoilProfile />
        <Figure mode={mode} values={values} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.primaryContainer,
  },
}));
