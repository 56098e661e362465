import type { AreaBreakdown } from '@basswood/core/program';
import { formatArea } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnits } from '~/features/editor/session/hooks';
import { chooseBreakdownDecimals, listDeductions } from './area-text';
import { FigureLine } from './FigureLine';

/** The gross floor area and, where it differs from footprint × floors, the sum that leads to it. */
export function BreakdownLines({ breakdown }: { breakdown: AreaBreakdown }): ReactElement {
  const units = useUnits();
  const deductions = listDeductions(breakdown);
  const decimals = chooseBreakdownDecimals(breakdown, units);
  const isSum = deductions.length > 0;
  return (
    <View>
      {isSum && (
        <FigureLine label="Footprint × floors" value={formatArea(breakdown.plainArea, units, decimals)} />
      )}
      {deductions.map(({ label, area }) => (
        <FigureLine key={label} label={label} value={formatArea(-area, units, decimals)} />
      ))}
      <FigureLine
        label="Gross floor area"
        value={formatArea(breakdown.area, units, decimals)}
        isTotal={isSum}
      />
    </View>
  );
}
