import { useState } from 'react';

import type { ClassifiedValue } from '../../services/fertility/classifyFertility';
import type { UnitPrefs } from '../../services/soil/units';
import type { FertigramRow } from '../../services/text/formatFertigramRows';
import { Collapsible } from '../Collapsible';
import { AttributeRow } from './AttributeRow';
import { ClassDetails } from './ClassDetails';

interface ClassifiedRowProps {
  row: FertigramRow;
  classified: ClassifiedValue;
  unitPrefs: UnitPrefs;
}

/** A bar that expands to show its class limits. */
export function ClassifiedRow({ row, classified, unitPrefs }: ClassifiedRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <AttributeRow row={row} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      <Collapsible isExpanded={isExpanded}>
        <ClassDetails attribute={row.attribute} classified={classified} unitPrefs={unitPrefs} />
      </Collapsible>
    </>
  );
}
