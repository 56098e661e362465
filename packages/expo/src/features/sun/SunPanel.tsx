import { formatGeoOrigin } from '@basswood/core/site';
import type { SunDay } from '@basswood/core/sun';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '~/components/SegmentedControl';
import { Text } from '~/components/Text';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useEditorState, useSession } from '~/features/editor/session/hooks';
import { useLayout } from '~/lib/use-layout';
import { DateControls } from './DateControls';
import { useSunState } from './hooks';
import { HoursLegend, ScaleMenu, SunStatus } from './Legend';
import { MissingOrigin } from './MissingOrigin';
import { NorthControl } from './NorthControl';
import { ProbeDetails } from './ProbeDetails';
import { revealSunPath, setSunMode } from './sun-actions';
import { SunAreas } from './SunAreas';
import { SunFigures } from './SunFigures';
import { TimeControls } from './TimeControls';

const MODE_OPTIONS = [
  { value: 'shadows', label: 'Shadows' },
  { value: 'sunHours', label: 'Sun hours' },
] as const;

function HoursControls(): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <Text variant="label">Hours of direct sun</Text>
        <ScaleMenu />
      </View>
      <HoursLegend />
      <SunStatus caption="Pick a point to see what shades it." />
    </View>
  );
}

function SunControls({ day }: { day: SunDay }): ReactElement {
  const session = useSession();
  const { isWide } = useLayout();
  const isSunHours = useEditorState((state) => state.isSunHoursVisible);

  useEffect(() => {
    session.store.setState({ tool: null, selection: [] });
    revealSunPath(session);
  }, [session]);

  const modeSwitch = (
    <SegmentedControl
      label="Sun study mode"
      options={MODE_OPTIONS}
      value={isSunHours ? 'sunHours' : 'shadows'}
      onChange={(mode) => setSunMode(session, mode)}
    />
  );

  // A phone's sheet shows only its first rows, so those hold the main control of the mode.
  if (!isWide) {
    return (
      <>
        <PanelSection>
          {modeSwitch}
          {isSunHours ? <HoursControls /> : <TimeControls day={day} />}
        </PanelSection>
        <ProbeDetails day={day} />
        {isSunHours && <SunAreas />}
        <PanelSection>
          <DateControls day={day} />
          {isSunHours && <TimeControls day={day} />}
          <SunFigures day={day} />
        </PanelSection>
        {!isSunHours && <SunAreas />}
      </>
    );
  }
  return (
    <>
      <PanelSection>
        {modeSwitch}
        <DateControls day={day} />
      </PanelSection>
      {isSunHours && (
        <PanelSection>
          <HoursControls />
        </PanelSection>
      )}
      <ProbeDetails day={day} />
      {isSunHours && <SunAreas />}
      <PanelSection>
        <TimeControls day={day} />
        <SunFigures day={day} />
      </PanelSection>
      {!isSunHours && <SunAreas />}
    </>
  );
}

export function SunPanel(): ReactElement {
  const day = useSunState((state) => state.day);
  return (
    <Panel
      title="Sun study"
      subtitle={day ? formatGeoOrigin(day.site.origin) : undefined}
      icon="white-balance-sunny"
    >
      {day ? (
        <>
          <SunControls day={day} />
          <NorthControl northAngle={day.site.northAngle} />
        </>
      ) : (
        <MissingOrigin />
      )}
    </Panel>
  );
}
