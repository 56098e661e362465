import type { GeoOrigin } from '@basswood/core/records';
import {
  CONTEXT_RADIUS_RANGE,
  CONTEXT_RADIUS_STEP,
  readCoordinate,
  readCoordinatePair,
} from '@basswood/core/site';
import { formatNumber, METRES_PER_UNIT } from '@basswood/core/units';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';
import { Button } from '~/components/Button';
import { Slider } from '~/components/Slider';
import { Text } from '~/components/Text';
import { TextField } from '~/components/TextField';
import { useSession, useUnits } from '~/features/editor/session/hooks';
import { createReaderSchema } from '~/lib/reader-schema';
import { useForm } from '~/lib/use-form';
import { getMapStore } from './map-store';

const RADIUS_KEY_STEP = 50;
const FIELDS = [
  { axis: 'lat', label: 'Latitude', placeholder: '60.17' },
  { axis: 'lon', label: 'Longitude', placeholder: '24.944' },
] as const;

type CoordinateTexts = Record<keyof GeoOrigin, string>;

function toCoordinateTexts({ lat, lon }: GeoOrigin): CoordinateTexts {
  return { lat: String(Number(lat.toFixed(6))), lon: String(Number(lon.toFixed(6))) };
}

/** A pair in either field stands for both. */
function expandPair(texts: CoordinateTexts): CoordinateTexts {
  const pair = readCoordinatePair(texts.lat) ?? readCoordinatePair(texts.lon);
  return pair?.ok ? toCoordinateTexts(pair.value) : texts;
}

function createCoordinateSchema(axis: keyof GeoOrigin): z.ZodType<number, string> {
  return createReaderSchema((text) => {
    const pair = readCoordinatePair(text);
    return pair && !pair.ok ? pair : readCoordinate(text, axis);
  });
}

const locationFormSchema = z.preprocess(
  expandPair,
  z.object({ lat: createCoordinateSchema('lat'), lon: createCoordinateSchema('lon') }),
);

function RadiusSlider(): ReactElement {
  const mapStore = getMapStore(useSession());
  const radius = useStore(mapStore, (state) => state.radius);
  const units = useUnits();
  const radiusText = `${formatNumber(radius / METRES_PER_UNIT[units])} ${units}`;
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label">Radius</Text>
      <Slider
        label="Radius"
        {...CONTEXT_RADIUS_RANGE}
        step={CONTEXT_RADIUS_STEP}
        keyStep={RADIUS_KEY_STEP}
        value={radius}
        valueText={radiusText}
        onChange={(nextRadius) => mapStore.setState({ radius: nextRadius })}
        className="flex-1"
      />
      <Text weight="heavy" className="min-w-14 text-right">
        {radiusText}
      </Text>
    </View>
  );
}

interface LocationFormProps {
  initialOrigin: GeoOrigin | null;
  isLoading: boolean;
  onSubmit(origin: GeoOrigin): void;
}

export function LocationForm({ initialOrigin, isLoading, onSubmit }: LocationFormProps): ReactElement {
  const form = useForm({
    schema: locationFormSchema,
    initialValues: initialOrigin ? toCoordinateTexts(initialOrigin) : { lat: '', lon: '' },
    async onSubmit(origin) {
      Keyboard.dismiss();
      onSubmit(origin);
    },
  });

  function changeText(axis: keyof GeoOrigin, text: string): void {
    const field = form.getFieldProps(axis);
    // A pair that is being typed is split only on submit, since its second number may be unfinished.
    const pair = Math.abs(text.length - field.value.length) > 1 ? readCoordinatePair(text) : null;
    if (!pair?.ok) return field.onChangeText(text);
    const texts = toCoordinateTexts(pair.value);
    for (const { axis: pairAxis } of FIELDS) form.getFieldProps(pairAxis).onChangeText(texts[pairAxis]);
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {FIELDS.map(({ axis, label, placeholder }) => (
          <TextField
            key={axis}
            label={label}
            placeholder={placeholder}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            selectTextOnFocus
            enterKeyHint="go"
            className="flex-1"
            {...form.getFieldProps(axis)}
            onChangeText={(text) => changeText(axis, text)}
          />
        ))}
      </View>
      <Text variant="caption">You can paste a pair or a link from a map app.</Text>
      <RadiusSlider />
      <Button label="Load buildings" variant="primary" isLoading={isLoading} onPress={form.submit} />
    </View>
  );
}
