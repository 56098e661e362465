import type { Massing } from '@basswood/core/compare';
import { convertArea, convertVolume, METRES_PER_UNIT } from '@basswood/core/units';
import { useEffect, type ReactElement } from 'react';
import { StateMessage } from '~/components/StateMessage';
import { useSession, useUnits } from '~/features/editor/session/hooks';
import { getComparisonStore } from './comparison-store';
import { ComparisonTable } from './ComparisonTable';
import { useComparisonState } from './hooks';

export function MassingComparison(): ReactElement {
  const units = useUnits();
  const massings = useComparisonState((state) => state.massings);
  const store = getComparisonStore(useSession());
  useEffect(() => {
    store.setState({ isMassingShown: true });
    return () => store.setState({ isMassingShown: false });
  }, [store]);
  if (!massings) return <StateMessage kind="loading" title="Measuring both options…" />;

  const figures: [label: string, read: (massing: Massing) => number][] = [
    [`Footprint, ${units}²`, (massing) => convertArea(massing.footprint, units)],
    [`Height, ${units}`, (massing) => massing.height / METRES_PER_UNIT[units]],
    [`Volume, ${units}³`, (massing) => convertVolume(massing.volume, units)],
    [`Facade (est.), ${units}²`, (massing) => convertArea(massing.facadeArea, units)],
  ];
  const rows = figures.map(([label, read]) => {
    const [before, after] = [read(massings.before), read(massings.after)];
    return { label, before, after, barScale: Math.max(before, after) };
  });
  return <ComparisonTable label="Massing" firstColumnTitle="Figure" rows={rows} />;
}
